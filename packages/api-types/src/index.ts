export * from './input-limits.gen';
export * from './schema.gen';
