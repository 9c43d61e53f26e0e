import { expect } from '@playwright/test';

/** A list row, whose accessible name is its title followed by its subtitle. */
export const getRow = (phone, title) =>
  phone.page.getByRole('button', { name: new RegExp(`^${title}`) });

export const getSheetButton = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true });

export const openAccountTile = async (phone, title) => {
  await phone.openTab('Account');
  await phone.getButton(title).click();
};

export const requestCodeOnPhone = async (phone, { server, email }) => {
  await phone.getField('Work email').fill(email);
  await phone.getButton('Email me a code').click();
  await expect(phone.getField('6-digit code')).toBeVisible();
  const messages = await server.inbox.listMessages(email.trim().toLowerCase());
  return messages.at(-1).code;
};

export const submitPassword = async (phone, { email, password }) => {
  await phone.getField('Work email').fill(email);
  await phone.getButton('Use a password').click();
  await phone.getField('Password').fill(password);
  await phone.getButton('Sign in').click();
};

export const submitJoinLink = async (phone, text) => {
  await phone.getButton('Join a team').click();
  await phone.getField('Join link').fill(text);
  await phone.getButton('Join team').click();
};

export const confirmAccountDeletion = async (phone) => {
  await openAccountTile(phone, 'Settings');
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();
};
