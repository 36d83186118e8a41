import { createNoteMatcher, searchNotes } from './noteSearch';

function createNote(text: string) {
  return { date: '2027-01-20', text, mood: null, sessionId: null, worksheet: null };
}

describe('createNoteMatcher', () => {
  test.each([
    ['Café', 'CAFE'],
    ['cafe', 'café'],
    ['Cafe\u0301', 'café'],
    ['Straße', 'strasse'],
    ['Łódź and Tromsø', 'lodz tromso'],
    ['İstanbul, ışık', 'istanbul isik'],
    ['Κόσμος', 'ΚΟΣ'],
    ['I didn’t mind', "didn't"],
    ['Warm\nfeet', '  feet   warm '],
    ['今天很平静', '平静'],
  ])('finds %j by %j', (text, query) => {
    expect(createNoteMatcher(query)(createNote(text))).toBe(true);
  });

  test.each(['warm hands', '.*', 'w(a)rm'])('does not find "Warm feet" by %j', (query) => {
    expect(createNoteMatcher(query)(createNote('Warm feet'))).toBe(false);
  });

  test("searches a worksheet's title and answers", () => {
    const entries = [{ prompt: 'What happened?', answer: 'Sunshine' }];
    const worksheet = { kind: 'record' as const, title: 'Pleasant moments', entries };

    expect(createNoteMatcher('pleasant sun')({ ...createNote(''), worksheet })).toBe(true);
  });
});

describe('searchNotes', () => {
  /** 5,000 notes, each of which takes a simulated millisecond to read. */
  function createSlowNotes(onRead: () => void) {
    let timeMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => timeMs);
    return Array.from({ length: 5000 }, (_, index) =>
      Object.defineProperty(createNote(''), 'text', {
        get() {
          timeMs += 1;
          onRead();
          return `Note ${index}`;
        },
      }),
    );
  }

  test('reads each note once', async () => {
    const onRead = jest.fn();
    const notes = createSlowNotes(onRead);

    const matches = await searchNotes(notes, 'note 4999', new AbortController().signal);

    expect(matches).toHaveLength(1);
    expect(onRead).toHaveBeenCalledTimes(5000);
  });

  test('lets a keystroke abort it within one frame', async () => {
    const controller = new AbortController();
    const onRead = jest.fn().mockImplementationOnce(() => setTimeout(() => controller.abort(), 0));

    const matches = await searchNotes(createSlowNotes(onRead), 'note', controller.signal);

    expect(matches).toBeNull();
    expect(onRead.mock.calls.length).toBeLessThan(16);
  });
});
