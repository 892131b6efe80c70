import type { Profile, Session } from '@/api';
import { createApiClient, type ApiClient } from '@/api/client';

import { API_URL } from './environment';

export interface TestUser {
  id: string;
  name: string;
  session: Session;
  /** The app's own client, signed in as this user. It rejects on an error response. */
  api: ApiClient;
}

async function createSession(body: { email?: string; profile?: Profile }): Promise<TestUser> {
  const response = await fetch(`${API_URL}/dev/users`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev/users failed: ${await response.text()}`);
  const session: Session = await response.json();
  const api = createApiClient({
    baseUrl: API_URL,
    fetch,
    getToken: () => session.token,
    handleUnauthorized() {},
  });
  return { id: session.account.id, name: session.account.profile?.displayName ?? '', session, api };
}

/** Creates an account with a profile, and a random e-mail address unless `email` is given. */
export function createUser({ email, ...profile }: Partial<Profile> & { email?: string } = {}) {
  return createSession({
    email,
    profile: { displayName: 'Giulia Rossi', birthDate: '1996-04-18', gender: 'female', ...profile },
  });
}

export function createUserWithoutProfile() {
  return createSession({});
}

/** Returns the newest sign-in code that the dev inbox holds for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({ recipient: email });
  const response = await fetch(`${API_URL}/dev/inbox/messages?${query}`);
  const messages: { subject: string }[] = await response.json();
  const code = messages.map(({ subject }) => /\b\d{6}\b/.exec(subject)?.[0]).find(Boolean);
  if (!code) throw new Error(`The inbox holds no sign-in code for ${email}`);
  return code;
}
