import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

const pressElement = element => act(async () => void fireEvent.press(element));

/** Presses a text. Where it shows twice, the later one is in front. */
export const press = async text => pressElement((await screen.findAllByText(text)).at(-1));

/** Taps controls one after another, by the names that a screen reader gives them. */
export async function tap(...names) {
  for (const name of names)
    await pressElement(await screen.findByRole(/^(button|checkbox|radio|tab)$/, { name }));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Answers the open sheet. iOS then reports that it has gone, which Jest's Modal does not. */
export async function pressInSheet(text) {
  const sheet = await waitFor(() => {
    const open = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
    expect(open).toBeDefined();
    return open;
  });
  await pressElement(await within(sheet).findByText(text));
  await act(async () => sheet.props.onDismiss());
}
