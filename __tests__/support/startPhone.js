import { createPhone } from './createPhone';

const phones = [];

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.dispose())));

/** Calls createPhone, and disposes of the phone after the current Jest test. */
export const startPhone = async (options) => {
  const phone = await createPhone({ skipsFsync: true, ...options });
  phones.push(phone);
  return phone;
};
