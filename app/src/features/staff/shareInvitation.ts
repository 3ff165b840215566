import { Share } from 'react-native';

export async function shareInvitation(message: string): Promise<void> {
  await Share.share({ message });
}
