import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// A first render on a busy machine can outlast the default second.
configure({ asyncUtilTimeout: 15_000 });

// Queries notify React from a timer, outside the `act` of whichever step caused them.
notifyManager.setNotifyFunction((notify) => act(notify));
