import type { ReportSubject } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { MenuItem } from '../../ui/Menu';
import { t } from './words';

export function ReportMenuItem({
  title,
  ...subject
}: ReportSubject & { title?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuItem
      icon={Flag}
      title={title ?? t(`report.title.${subject.subjectType}`)}
      onPress={() => navigation.navigate('Report', subject)}
    />
  );
}
