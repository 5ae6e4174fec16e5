import { requestCode, verifyCode } from '@conference/api/accounts';
import { endpoint } from '@conference/api/endpoint';
import * as v from 'valibot';

export const requestOrganiserCode = endpoint({ ...requestCode, path: '/admin/auth/code' });
export const verifyOrganiserCode = endpoint({
  ...verifyCode,
  path: '/admin/auth/verify',
  output: v.object({ token: v.string() }),
});
export const signOutOrganiser = endpoint({
  method: 'DELETE',
  path: '/admin/auth/session',
  summary: 'End this sign-in',
  caller: 'organiser',
});
