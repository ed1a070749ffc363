import { act, renderHook } from '@testing-library/react-native';

import { BOX_ID, buildBox } from '../../../../test/factories';
import { buildErrorResponse } from '../../../../test/httpStub';
import { runAction, startTestApp } from '../../../../test/testApp';
import { refreshOwnerData } from '../../../store/refresh';
import type { BoxRouteParams } from '../routes';
import type { BoxForm } from './boxForm';
import { useBoxEditor } from './useBoxEditor';

const template = { question: 'What should we fix?', description: '', categories: ['Bug'] };

function renderEditor(params: BoxRouteParams['BoxEditor']) {
  const { result } = renderHook(() => useBoxEditor(params));
  return {
    result,
    editForm: (changes: Partial<BoxForm>) => act(() => result.current.formProps.onChange(changes)),
    saveBox: () => runAction(() => result.current.saveBox({ publish: false })),
  };
}

describe('useBoxEditor', () => {
  test('does not count an untouched template as unsaved changes', async () => {
    await startTestApp();

    const { result } = renderEditor({ template });

    expect(result.current.hasUnsavedChanges).toBe(false);
  });

  test('requires a question in an untouched new box', async () => {
    await startTestApp();

    expect(await renderEditor({}).saveBox()).toEqual({ question: expect.any(String) });
  });

  test('clears only the error of the field that is edited', async () => {
    await startTestApp();
    const { result, editForm, saveBox } = renderEditor({});
    editForm({ maxSubmissions: '0' });
    await saveBox();

    editForm({ question: 'W' });

    expect(Object.keys(result.current.formProps.errors)).toEqual(['maxSubmissions']);
  });

  test('does not overwrite a field that another phone changed meanwhile', async () => {
    const { server } = await startTestApp();
    const { editForm, saveBox } = renderEditor({ boxId: BOX_ID });
    server.boxes = [buildBox({ description: 'From another phone' })];
    await runAction(refreshOwnerData);

    editForm({ question: 'A new question?' });
    await saveBox();

    expect(server.boxes).toMatchObject([
      { question: 'A new question?', description: 'From another phone' },
    ]);
  });

  test('shows a rejection that names no field as a form error', async () => {
    const { server } = await startTestApp();
    server.on('POST /boxes', () => buildErrorResponse(403, 'box_limit_reached'));

    const errors = await renderEditor({ template }).saveBox();

    expect(errors).toEqual({ form: expect.stringContaining('no room for another box') });
  });

  test('does not recreate a box that another phone deleted meanwhile', async () => {
    const { server } = await startTestApp();
    const { editForm, saveBox } = renderEditor({ boxId: BOX_ID });
    server.boxes = [];
    await runAction(refreshOwnerData);

    editForm({ question: 'A new question?' });

    expect(await saveBox()).toEqual({ form: expect.stringContaining('deleted') });
    expect(server.boxes).toEqual([]);
  });

  test('refuses a logo change while offline', async () => {
    const { setConnected } = await startTestApp({
      boxes: [buildBox({ logoUrl: 'https://unsaid.example/logo' })],
    });
    const { editForm, saveBox } = renderEditor({ boxId: BOX_ID });
    await setConnected(false);

    editForm({ logo: null });

    expect(await saveBox()).toEqual({ logo: 'Changing the logo needs a connection.' });
  });
});
