import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

export async function press(label) {
  const element = await screen.findByText(label);
  await act(async () => void fireEvent.press(element));
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Answers the open sheet. iOS then reports that it has gone, which Jest's Modal does not. */
export async function pressInSheet(label) {
  await screen.findByText(label);
  const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  await press(label);
  await act(async () => sheet.props.onDismiss());
}
