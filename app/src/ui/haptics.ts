import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

export function hapticTick(): void {
  void selectionAsync();
}

export function hapticSaved(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
