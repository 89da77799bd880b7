import { Linking } from 'react-native';
import { ticketUrl } from './files';

export const openFile = async (key) => Linking.openURL(await ticketUrl(key));
