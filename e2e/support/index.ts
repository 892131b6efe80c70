export { expect } from '@playwright/test';

export { unwrap } from '@/api/client';

export * from './capture';
export * from './connection';
export * from './console';
export * from './environment';
export * from './fixtures';
export * from './interactions';
export * from './location';
export * from './matches';
export * from './schedule';
export * from './sign-in';
export * from './teams';
export * from './tournaments';
export * from './users';
export * from './dashboard';
export * from './wizard';
