import { fireEvent, screen } from '@testing-library/react-native';

import { createGuideNote } from '../../../../../dev/testing/factories/journey';
import { createPage, createProblemResponse } from '../../../../../dev/testing/fake-api';
import { enterText, pressControl } from '../../../../../dev/testing/render-app';
import { renderContent } from '../../../../../dev/testing/staff-content';

const ORDER_ROUTE = 'PUT /guide-notes/order';
const NOTES = [1, 2, 3].map((order) => createGuideNote(order));

async function renderNotes(notes = NOTES) {
  const app = await renderContent({ notes });
  await screen.findByText(`${notes.length} notes`);
  await pressControl('Shoot guide');
  return app;
}

function listTitles() {
  return screen.getAllByText(/^Note \d$/).map((text) => text.children[0]);
}

describe('reordering', () => {
  it('shows a move before the server answers', async () => {
    const { api } = await renderNotes();
    api.setReply(ORDER_ROUTE, () => new Promise(() => {}));
    await pressControl('Move up: Note 2');

    await screen.findByRole('button', { name: 'Move up: Note 2', disabled: true });
    expect(listTitles()).toEqual(['Note 2', 'Note 1', 'Note 3']);
    expect(api.listRequests(ORDER_ROUTE)).toMatchObject([
      { body: { noteIds: ['note-2', 'note-1', 'note-3'] } },
    ]);
  });

  it('shows the current notes after a refusal', async () => {
    const { api } = await renderNotes();
    api
      .setReply(ORDER_ROUTE, createProblemResponse(409, 'guide_notes_changed'))
      .setReply('GET /guide-notes', createPage(NOTES.slice(0, 2)));
    await pressControl('Move down: Note 1');

    await screen.findByText(/changed on another phone/);
    await screen.findByRole('button', { name: 'Move down: Note 2', disabled: true });
    expect(listTitles()).toEqual(['Note 1', 'Note 2']);
  });
});

describe('the editor', () => {
  it('lists the first note after it is saved', async () => {
    const { api } = await renderNotes([]);
    await pressControl('Write the first note');
    await enterText('Title', 'Note 1');
    await enterText('Note text', 'Advice 1');
    api
      .setReply('POST /guide-notes', createGuideNote(1))
      .setReply('GET /guide-notes', createPage([createGuideNote(1)]));
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Move up: Note 1' })).toBeOnTheScreen();
    expect(api.listRequests('POST /guide-notes')).toMatchObject([
      { body: { title: 'Note 1', bodyMarkdown: 'Advice 1' } },
    ]);
  });

  it('formats the selected text', async () => {
    await renderNotes();
    await pressControl('Note 1');
    const input = await screen.findByLabelText('Note text');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 6 } } });
    await pressControl('Bold');

    expect(input).toHaveDisplayValue('**Advice** 1');
  });

  it('previews unsaved Markdown', async () => {
    await renderNotes();
    await pressControl('Note 1');
    await enterText('Note text', '## The rings');
    await pressControl('Preview', 'radio');

    expect(await screen.findByRole('heading', { name: 'The rings' })).toBeOnTheScreen();
  });

  it('asks before it discards unsaved text', async () => {
    await renderNotes();
    await pressControl('Note 1');
    await enterText('Note text', 'Unsaved');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes an edited note with one confirmation', async () => {
    const { api } = await renderNotes();
    await pressControl('Note 1');
    await enterText('Note text', 'Unsaved');
    api
      .setReply('DELETE /guide-notes/{noteId}', () => undefined)
      .setReply('GET /guide-notes', createPage(NOTES.slice(1)));
    await pressControl('Delete note');
    await pressControl('Delete');

    await screen.findByRole('button', { name: 'Move up: Note 2' });
    expect(listTitles()).toEqual(['Note 2', 'Note 3']);
  });
});
