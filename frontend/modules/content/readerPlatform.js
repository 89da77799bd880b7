import { AccessibilityInfo, Linking, Share } from 'react-native';

export const linkProps = (href) => ({ role: 'link', onPress: () => Linking.openURL(href) });

export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

export const sharing = {
  label: 'Send the link',
  share: (title, link) => Share.share({ message: `${title}\n${link}` }),
};
