import '../../i18n';

import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { RequestStatus } from '../../components/RequestStatus';
import { TextField } from '../../components/TextField';
import { DialogProvider, useConfirm } from '../../contexts/DialogContext';

const PENDING_REQUEST = { isPending: true, error: null };

function QuestionButton() {
  const confirm = useConfirm();
  return (
    <Button label="Leave" onPress={() => confirm({ title: 'Leave?', message: 'Unsaved.', confirmLabel: 'Yes' })} />
  );
}

function renderTwoPendingCalls() {
  jest.useFakeTimers();
  render(
    <DialogProvider>
      <RequestStatus request={PENDING_REQUEST} />
      <RequestStatus request={PENDING_REQUEST} />
      <QuestionButton />
    </DialogProvider>,
  );
}

afterEach(() => {
  jest.useRealTimers();
});

test('two slow calls share one spinner', () => {
  renderTwoPendingCalls();
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getAllByText('Still working…')).toHaveLength(1);
});

test('the spinner does not open over a dialog', () => {
  renderTwoPendingCalls();
  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Leave?')).toBeTruthy();
  expect(screen.queryByText('Still working…')).toBeNull();
});

test("a field's error is announced with its label", () => {
  render(<TextField label="Title" error="This can't be blank." />);

  const method = Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
  expect(AccessibilityInfo[method].mock.lastCall[0]).toBe("Title. This can't be blank.");
});
