import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { calendar } from '@stillpond/app/services/device/calendar';
import { DateTimeInput } from '@stillpond/app/services/device/DateTimeInput';
import { deviceLock } from '@stillpond/app/services/device/deviceLock';
import { setNativeTheme } from '@stillpond/app/services/device/nativeTheme';
import { network } from '@stillpond/app/services/device/network';
import { tokenVault } from '@stillpond/app/services/device/tokenVault';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';

import { emitAppState } from '../rig/systemEvents';

jest.mock('expo-calendar/legacy');
jest.mock('expo-local-authentication');
jest.mock('expo-network');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

describe('tokenVault', () => {
  it('writes a token that stays readable while the phone is locked', async () => {
    await tokenVault.writeToken('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('calendar', () => {
  const entry = {
    title: 'Class 4',
    startsAt: '2027-01-26T18:30:00Z',
    endsAt: '2027-01-26T20:30:00Z',
  };
  const createEvent = jest.mocked(Calendar.createEventInCalendarAsync);

  beforeEach(() => createEvent.mockResolvedValue({ action: 'done' } as never));

  it('puts the link in the notes, where both platforms show it', async () => {
    await calendar.addEntry({ ...entry, notes: 'Bring a mat.', url: 'https://example.org/call' });

    expect(createEvent.mock.lastCall?.[0]?.notes).toBe('Bring a mat.\n\nhttps://example.org/call');
  });

  it('gives a repeating entry its rule and an alert', async () => {
    await calendar.addEntry({ ...entry, repeat: { frequency: 'weekly', count: 8 } });

    expect(createEvent.mock.lastCall?.[0]).toMatchObject({
      recurrenceRule: { frequency: 'weekly', occurrence: 8 },
      alarms: [{ relativeOffset: 0 }],
    });
  });

  it.each([
    ['saved', 'saved'],
    ['canceled', 'cancelled'],
    ['done', 'unknown'],
  ])('reports the action "%s" as "%s"', async (action, expectedResult) => {
    createEvent.mockResolvedValue({ action } as never);

    expect(await calendar.addEntry(entry)).toBe(expectedResult);
  });

  it.each([
    ['16.4', isIos ? 1 : 0],
    ['17.0', 0],
  ])('on system version %s asks for permission %d times', async (version, expectedCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await calendar.addEntry(entry);

    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('deviceLock', () => {
  it.each([
    ['NONE', false],
    ['SECRET', true],
  ] as const)('at security level %s has availability %s', async (level, expected) => {
    jest
      .mocked(LocalAuthentication.getEnrolledLevelAsync)
      .mockResolvedValue(LocalAuthentication.SecurityLevel[level]);

    expect(await deviceLock.isAvailable()).toBe(expected);
  });

  it.each([true, false])("sets the platform's app switcher protection to %s", async (isHidden) => {
    const enableProtection = isIos
      ? ScreenCapture.enableAppSwitcherProtectionAsync
      : ScreenCapture.preventScreenCaptureAsync;

    await deviceLock.setPreviewHidden(isHidden);

    expect(enableProtection).toHaveBeenCalledTimes(isHidden ? 1 : 0);
  });
});

describe('network', () => {
  it('reads the state again on returning to the foreground', async () => {
    jest
      .mocked(Network.getNetworkStateAsync)
      .mockResolvedValueOnce({ isConnected: false })
      .mockResolvedValueOnce({ isConnected: true, isInternetReachable: false });
    const states: boolean[] = [];
    network.subscribe((isOnline) => states.push(isOnline));

    emitAppState('active');

    await waitFor(() => expect(states).toEqual([false, true]));
  });
});

describe('setNativeTheme', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('maps the preference "%s" to the scheme "%s"', (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    setNativeTheme(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});

describe('DateTimeInput', () => {
  function openPicker(mode: 'date' | 'time', value: string, onChange = jest.fn()) {
    const look = {
      label: 'Start',
      displayText: value,
      colorScheme: 'light',
      fieldStyle: {},
    } as const;
    render(<DateTimeInput {...look} mode={mode} value={value} onChange={onChange} />);
    if (isIos) {
      return jest.mocked(DateTimePicker).mock.lastCall![0];
    }
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  }

  it('opens on the given day', () => {
    expect(openPicker('date', '2027-03-28').value.toDateString()).toBe('Sun Mar 28 2027');
  });

  it.each([
    ['date', '2027-01-05', '2027-07-01'],
    ['time', '07:00', '00:30'],
  ] as const)('reports the local %s, not the UTC one', (mode, value, expectedValue) => {
    const onChange = jest.fn();

    openPicker(mode, value, onChange).onValueChange!({} as never, new Date('2027-06-30T23:30:00Z'));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});
