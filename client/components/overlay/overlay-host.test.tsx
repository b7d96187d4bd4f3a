import { screen, waitFor } from '@testing-library/react-native';

import { Button, Sheet } from '@/components';
import { useConfirm, useDisclosure, useToast } from '@/hooks';
import { confirmDialog, pressButton, renderComponent } from '@/tests/support';

function NoteEditor({
  onResult,
  onUndo,
}: {
  onResult?: (isConfirmed: boolean) => void;
  onUndo?: () => void;
}) {
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const { showSuccess } = useToast();

  function saveNote() {
    showSuccess('Note saved', { onUndo });
    sheet.close();
  }

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} title="Note" onClose={sheet.close}>
        <Button label="Save" onPress={saveNote} />
        <Button
          label="Delete"
          onPress={() =>
            confirm({ title: 'Delete the note?', confirmLabel: 'Delete' }).then(onResult)
          }
        />
      </Sheet>
    </>
  );
}

test('a toast outlives the sheet that showed it', async () => {
  await renderComponent(<NoteEditor />);
  await pressButton('Open');

  await pressButton('Save');

  expect(await screen.findByText('Note saved')).toBeOnTheScreen();
  expect(screen.queryByText('Note')).toBeNull();
});

test('Undo runs its handler and hides the toast', async () => {
  const onUndo = jest.fn();
  await renderComponent(<NoteEditor onUndo={onUndo} />);
  await pressButton('Open');
  await pressButton('Save');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Note saved')).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s in a dialog above a sheet resolves to %s', async (buttonLabel, expectedResult) => {
  const onResult = jest.fn();
  await renderComponent(<NoteEditor onResult={onResult} />);
  await pressButton('Open');
  await pressButton('Delete');

  await confirmDialog(buttonLabel);

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
});
