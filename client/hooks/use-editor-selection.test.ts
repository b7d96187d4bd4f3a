import { act, renderHook } from '@testing-library/react-native';

import { useEditorSelection } from './use-editor-selection';

jest.mock('./use-guarded-close', () => ({ useConfirmDiscard: () => async () => true }));

test('ignores a save that finishes after another item has opened', async () => {
  const { result } = renderHook(() => useEditorSelection<string>((name) => name));
  await act(() => result.current.openEditor('Haircut'));
  const haircutEditor = result.current.editor;
  await act(() => result.current.openEditor('Blow-dry'));

  act(() => haircutEditor?.onSaved('Haircut'));

  expect(result.current.editor?.item).toBe('Blow-dry');
});
