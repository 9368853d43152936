import { screen, userEvent } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render.tsx';
import { ItemForm } from './item-form.tsx';

test('a manual item refuses a quantity that is no number, and reads full-width digits', async () => {
  const onSubmit = jest.fn();
  await renderInApp(<ItemForm onSubmit={onSubmit} />);
  const add = () => userEvent.press(screen.getByRole('button', { name: 'Add item' }));
  await userEvent.paste(screen.getByLabelText('Name'), '卵');
  await userEvent.paste(screen.getByLabelText('Quantity'), '200あ');
  await add();
  expect(await screen.findByText(/Enter a number/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  await userEvent.paste(screen.getByLabelText('Quantity'), '２００');
  await add();
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ quantity: 200, name: { en: '卵', ja: '卵' } }),
  );
});
