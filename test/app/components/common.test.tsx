import { Button } from '@stillpond/app/components/common/buttons/Button';
import { TextField } from '@stillpond/app/components/common/fields/TextField';
import { BottomSheet } from '@stillpond/app/components/common/overlays/BottomSheet';
import { UiProvider } from '@stillpond/app/components/common/UiProvider';
import { useConfirm } from '@stillpond/app/hooks/useConfirm';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from '../rig/controls';
import { actAndSettle } from '../rig/renderApp';

function Wrapper({ children }: { children: ReactNode }) {
  return <UiProvider themePreference="light">{children}</UiProvider>;
}

async function renderElement(element: ReactElement) {
  render(element, { wrapper: Wrapper });
  await actAndSettle();
}

describe('the confirm dialog', () => {
  function AskButton({ onAnswer }: { onAnswer?: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    const options = { title: 'Delete this?', confirmLabel: 'Delete' };
    return <Button label="Ask" onPress={() => confirm(options).then(onAnswer)} />;
  }

  async function openDialog() {
    const onAnswer = jest.fn();
    await renderElement(<AskButton onAnswer={onAnswer} />);
    await pressControl('button', 'Ask');
    return onAnswer;
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('%s resolves to %s', async (name, expected) => {
    const onAnswer = await openDialog();

    await pressControl('button', name);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test("Android's back button cancels it", async () => {
    const onAnswer = await openDialog();

    await actAndSettle(() => fireEvent(screen.getByLabelText('Delete this?'), 'requestClose'));

    expect(onAnswer).toHaveBeenCalledWith(false);
  });

  test('it closes when its caller unmounts', async () => {
    await openDialog();

    screen.rerender(<></>);

    expect(screen.queryByText('Delete this?')).toBeNull();
  });

  test('it is presented from inside an open sheet, as iOS requires', async () => {
    await renderElement(
      <BottomSheet title="Options" visible onClose={jest.fn()}>
        <AskButton />
      </BottomSheet>,
    );

    await pressControl('button', 'Ask');

    expect(within(screen.getByLabelText('Options')).getByText('Delete this?')).toBeOnTheScreen();
  });
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Send" loading onPress={onPress} />);

  await pressControl('button', 'Send');

  expect(onPress).not.toHaveBeenCalled();
});

test("a field's error is announced", async () => {
  await renderElement(<TextField label="Name" value="" error="Please fill this in." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Please fill this in.');
});

test('a field counts text that is over its limit, and does not truncate it', async () => {
  await renderElement(<TextField label="Note" value={'a'.repeat(12)} characterLimit={10} />);

  expect(screen.getByText('12 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
});
