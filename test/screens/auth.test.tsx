import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const email = 'bruno@example.com';

test('Welcome starts with both boxes unticked', async () => {
  await renderApp({ me: null });
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

test('Email names an invalid address', async () => {
  await renderApp({
    me: null,
    route: ['Email'],
    responses: { 'POST /auth/code': new Refusal(400, 'invalid_request') },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Send my code' }));
  expect(await screen.findByText('That doesn’t look like an email address.')).toBeVisible();
});

test('Code submits a pasted code that contains a space', async () => {
  const responses = { 'POST /auth/verify': new Refusal(400, 'birth_date_required') };
  const { requests } = await renderApp({ me: null, route: ['Code', { email }], responses });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123 456');
  await screen.findByText('When were you born?');
  expect(requests.at(-1).body).toEqual({ email, code: '123456' });
});

test('Code offers a new code at once after the last failed attempt', async () => {
  const responses = {
    'POST /auth/verify': new Refusal(400, 'code_incorrect', { attemptsLeft: 0 }),
  };
  await renderApp({ me: null, route: ['Code', { email }], responses });
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123456');
  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('BirthDate confirms the age before it creates the account', async () => {
  await renderApp({ me: null, route: ['BirthDate', { email, code: '123456' }] });
  fireEvent.changeText(screen.getByLabelText('Day'), '1');
  fireEvent.changeText(screen.getByLabelText('Month'), '1');
  fireEvent.changeText(screen.getByLabelText('Year'), String(new Date().getFullYear() - 31));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('You are 31')).toBeVisible();
});

test('Underage says that no account was created', async () => {
  await renderApp({ me: null, route: ['Underage'] });
  expect(screen.getByText(/We didn’t create an account/)).toBeVisible();
});
