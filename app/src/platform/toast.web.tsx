import type { ReactNode } from 'react';
import { Toaster as SonnerToaster, type ToasterProps } from 'sonner';

export { toast } from 'sonner';

/** Applies `offset` at every viewport width, as sonner-native does. */
export function Toaster(props: ToasterProps): ReactNode {
  return <SonnerToaster {...props} mobileOffset={{ top: props.offset as number }} />;
}
