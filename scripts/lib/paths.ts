import path from 'node:path';

export const projectFolder = path.resolve(__dirname, '../..');
export const cacheFolder = path.join(projectFolder, '.cache');
export const distFolder = path.join(projectFolder, 'dist');
