import { postCodeRequest, postCodeSignIn, postPasswordSignIn } from '../api/auth';
import { completeSignIn } from './openAccount';

export const requestSignInCode = (runtime, { email, locale }) =>
  postCodeRequest(runtime.publicClient, { email, locale });

export const signInWithCode = async (runtime, { email, code, locale }) =>
  completeSignIn(runtime, await postCodeSignIn(runtime.publicClient, { email, code, locale }));

export const signInWithPassword = async (runtime, { email, password }) =>
  completeSignIn(runtime, await postPasswordSignIn(runtime.publicClient, { email, password }));
