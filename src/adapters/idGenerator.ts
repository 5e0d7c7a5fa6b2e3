import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from '../services/idGenerator';

export const idGenerator: IdGenerator = { generateId: randomUUID };
