import { File } from 'expo-file-system';

export const fileSize = async (uri) => new File(uri).size;
