import { getCurrentCourse } from '@stillpond/app/stores/currentCourse';
import { fireEvent, screen } from '@testing-library/react-native';

import { CODES, GROUP } from '../../fakeServer/fixtures';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { createTestPhone } from '../rig/testPhone';

function renderGroupAt(instant: string, groupFields = {}) {
  const phone = createTestPhone();
  phone.clock.setTime(instant);
  phone.server.content.groups = [{ ...GROUP, ...groupFields }];
  return renderApp({ phone, code: CODES.group });
}

function expectWeek(week: number) {
  expect(screen.getByText(`Stress reduction · Week ${week} of 8`)).toBeVisible();
}

describe('weekly mode', () => {
  afterEach(() => jest.useRealTimers());

  it('counts seven calendar days across a change of the clocks', async () => {
    await renderGroupAt('2027-03-29T00:10:00+01:00', { startDate: '2027-03-22' });

    expectWeek(2);
  });

  it('moves on by itself when the app stays open past midnight', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const { phone } = await renderGroupAt('2027-01-11T23:59:30Z');
    expectWeek(1);

    phone.clock.advanceTime(30_000);
    await actAndSettle(() => jest.advanceTimersByTime(30_000));

    expectWeek(2);
  });

  it('says when the course begins', async () => {
    await renderGroupAt('2027-01-02T10:00:00Z');

    expectWeek(1);
    expect(screen.getByText(/Your course begins on Tuesday.* 5\b/)).toBeVisible();
  });

  it('holds the week during a break, and says when the next begins', async () => {
    await renderGroupAt('2027-01-20T10:00:00Z', { breaks: ['2027-01-19'] });

    expectWeek(2);
    expect(screen.getByText(/Week 3 begins on Tuesday.* 26\b/)).toBeVisible();
  });

  it('follows a start date that the teacher moves', async () => {
    const app = await renderApp({ code: CODES.group });

    app.server.content.groups = [{ ...GROUP, startDate: '2027-01-12' }];
    await app.setAppState('active');

    expectWeek(2);
  });
});

describe('after the last week', () => {
  beforeEach(() => renderGroupAt('2027-03-20T10:00:00Z'));

  it("carries on in the same run, at one's own pace", async () => {
    await pressControl('button', 'Carry on');

    expect(getCurrentCourse()).toMatchObject({ run: 1, mode: 'ownPace', position: { week: 8 } });
  });

  it('takes the course again as a new run from week 1', async () => {
    await pressControl('button', 'Take it again');
    await pressControl('button', 'Begin');

    expectWeek(1);
    expect(getCurrentCourse()?.run).toBe(2);
  });
});

describe('the course picker', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp({ code: CODES.group });
    await pressControl('button', /Change course or pace/);
  });

  it('keeps following the group when saved unchanged', async () => {
    await pressControl('button', 'Save');

    expect(getCurrentCourse()?.followsGroup).toBe(true);
  });

  it("replaces the group's dates with a start date of one's own", async () => {
    await pressControl('switch', /Keep to my group’s dates/);
    fireEvent.changeText(screen.getByLabelText('Start date'), '2027-01-13');
    await pressControl('button', 'Save');

    expectWeek(2);
  });

  it("stays in the chosen week at one's own pace, however much time passes", async () => {
    await pressControl('radio', 'Own pace');
    await pressControl('radio', 'Week 5');
    await pressControl('button', 'Save');

    app.phone.clock.setTime('2027-06-01T10:00:00Z');
    await app.restart();

    expectWeek(5);
  });

  it("moves on from Home at one's own pace", async () => {
    await pressControl('radio', 'Own pace');
    await pressControl('button', 'Save');

    await pressControl('button', 'Begin week 4');

    expectWeek(4);
  });

  it('says so, and stays open, when the choice cannot be saved', async () => {
    app.phone.keyValueStore.isFull = true;
    await pressControl('radio', 'Own pace');

    await pressControl('button', 'Save');

    expect(screen.getByText(/could not save that/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Own pace' })).toBeChecked();
  });
});
