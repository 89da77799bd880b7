import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';

export const linkProps = (href) => ({ role: 'link', onPress: () => Linking.openURL(href) });

export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

export const voiceOptions = (language) => ({
  // Android's module takes a whole tag such as "zh-CN" for the name of a language.
  language: Platform.OS === 'android' ? language.split('-')[0] : language,
  // The app's own audio session is muted by an iPhone's silent switch.
  useApplicationAudioSession: false,
});

// A phone that locks itself stops the voice. Returns the undoing.
export function stayAwake() {
  activateKeepAwakeAsync('voice').catch(() => {});
  return () => void deactivateKeepAwake('voice').catch(() => {});
}

export const sharing = {
  label: 'Send the link',
  share: (title, link) => Share.share({ message: `${title}\n${link}` }),
};
