import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { App } from '../../src/App';
import { createSet } from '../../src/operations/sets';
import { createMemoryRepository } from '../support/memoryRepository';
import { phoneAround } from '../support/phone';
import { addGear, addReed, logOf, start } from '../support/player';

// What a browser cannot be made to do: failing storage, a failing microphone, Android's back button.

let phone, reedId;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = phoneAround(createMemoryRepository());
  reedId = await addReed(phone, 'V12 1');
});

afterEach(() => jest.useRealTimers());

const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open() {
  render(<App services={phone} />);
  await settle();
}

async function tap(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function openLiveSession() {
  await start(phone, reedId);
  phone.wait(60);
  await open();
}

test('a log that will not open gets an error screen, and Retry opens it', async () => {
  const readSpy = jest
    .spyOn(phone.repository, 'read')
    .mockRejectedValue(new Error('disk I/O error'));
  await open();
  await expectText('Your log could not be opened');
  readSpy.mockRestore();
  await tap('Retry');
  await expectText('No rotation sets yet');
});

describe('after a rendering error', () => {
  beforeEach(async () => {
    const silenced = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    phone.DatePicker = () => {
      throw new Error('Cannot draw');
    };
    await open();
    await tap('Reeds', 'tab');
    await tap('Add reed');
    await tap(/^Purchase date/);
    await expectText('Something went wrong');
    silenced.mockRestore();
  });

  test('the recovery screen reopens Home', async () => {
    await tap('Reopen Canebook');
    await expectText('No rotation sets yet');
  });

  test('reopening does not repeat the launch cleanup', async () => {
    const discardUnfinishedSpy = jest.spyOn(phone.audio, 'discardUnfinished');
    await tap('Reopen Canebook');
    expect(discardUnfinishedSpy).not.toHaveBeenCalled();
  });
});

test('a failed save says so, keeps what was entered, and works the second time', async () => {
  await openLiveSession();
  await tap('End');
  await tap('7', 'radio');
  fireEvent.changeText(screen.getByLabelText('Closing note'), 'Worth keeping');
  jest.spyOn(phone.repository, 'transaction').mockRejectedValueOnce(new Error('disk is full'));
  await tap('Save');
  await expectText('That could not be saved. Please try again.');
  expect(screen.getByLabelText('Closing note')).toHaveDisplayValue('Worth keeping');

  await tap('Save');
  expect(await logOf(phone)).toMatchObject({
    sessions: [{ rating: 7 }],
    sessionNotes: [{ text: 'Worth keeping' }],
  });
});

test('an instrument choice is kept when the reed profile fails to load', async () => {
  await addGear(phone, 'instrument', 'R13');
  await openLiveSession();
  const { read } = phone.repository;
  const usageBy = () => Promise.reject(new Error('SQLITE_IOERR'));
  phone.repository.read = (work) => read((db) => work({ ...db, sums: { ...db.sums, usageBy } }));

  await tap(/Edit$/);
  await tap(/^Instrument: None/);
  await tap(/^R13/, 'radio');
  expect(await screen.findByRole('button', { name: /^Instrument: R13/ })).toBeOnTheScreen();
});

describe('on slow storage', () => {
  beforeEach(async () => {
    await openLiveSession();
    const { transaction } = phone.repository;
    phone.repository.transaction = (work) =>
      new Promise((resolve) => setTimeout(resolve, 900)).then(() => transaction(work));
  });

  test('Skip rating, tapped while Save is pending, does nothing', async () => {
    await tap('End');
    await tap('7', 'radio');
    await tap('Save');
    await tap('Skip rating');
    await settle(3000);
    expect((await logOf(phone)).sessions).toMatchObject([{ rating: 7 }]);
  });

  test('Save returns to Home even if Edit is opened while it is pending', async () => {
    await tap('End');
    await tap('7', 'radio');
    await tap('Save');
    await tap(/Edit$/);
    await settle(3000);
    await expectText('No rotation sets yet');
  });

  test('minimising while End is pending stays on Home', async () => {
    await tap('End');
    await tap('Minimise');
    await settle(3000);
    await expectText('No rotation sets yet');
  });
});

test('full storage stops the recording, keeps it, and the session goes on', async () => {
  await openLiveSession();
  await tap('Record');
  phone.wait(42);
  phone.freeBytes = 1e6;
  await settle(2000);
  await expectText('Storage is full. Recording stopped, and the audio so far was kept.');
  await expectText('Recording · 0:42');
  await expectText('01:42');
});

test('an audio failure does not block End', async () => {
  await openLiveSession();
  await tap('Record');
  phone.audio.failsOnStop = true;
  await tap('End');
  await expectText('How was V12 1?');
});

test('the microphone message opens the system settings', async () => {
  phone.audio.isAllowed = false;
  await openLiveSession();
  await tap('Record');
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
});

test('an export that cannot be written says so and shares nothing', async () => {
  jest.spyOn(phone.zip, 'pack').mockRejectedValue(new Error('ENOSPC'));
  await open();
  await tap('Settings', 'tab');
  await tap(/^Export backup/);
  await expectText('The backup could not be written. Your log is unchanged.');
  expect(phone.shared).toEqual([]);
});

test('the system’s way back closes a dialog, and not the screen under it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await createSet(phone, 'Orchestra', [reedId]);
  await open();
  await tap('Play V12 1');
  await tap('End');
  const question = screen.getByText('Discard this session?');

  if (Platform.OS === 'ios') fireEvent(question, 'accessibilityEscape');
  else act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  await settle();
  await expectText('How was V12 1?');
});

describe('after a process kill during a session', () => {
  async function restartApp() {
    screen.unmount();

    await open();
  }

  beforeEach(async () => {
    await openLiveSession();
    await tap('Add note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Half a thought');
  });

  test('an unsubmitted note is restored to its field', async () => {
    await restartApp();
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('a submitted note is not saved a second time', async () => {
    await tap('Add note');
    await restartApp();
    await tap('End');
    expect((await logOf(phone)).sessionNotes).toMatchObject([{ text: 'Half a thought' }]);
  });
});
