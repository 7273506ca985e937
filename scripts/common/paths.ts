import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
export const DATA_DIRECTORY = path.join(ASSETS_DIRECTORY, 'data');
