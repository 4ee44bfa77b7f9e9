import { openLibrary } from '../src/storage/openLibrary';
import { openNodeDatabase } from '../tools/nodeDatabase';

export const emptyLibrary = () => openLibrary(openNodeDatabase(), 'test-device');
