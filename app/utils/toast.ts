import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MIN_VISIBLE_MS = 3500;
const READING_MS_PER_CHARACTER = 70;

function presentToast(type: 'success' | 'error', message: string): void {
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}
