import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { printHtml } from '../platform/print';
import { renderDocumentHtml, type PrintDocument } from '../platform/printDocument';
import { useAction } from '../platform/queries';
import { Button } from './Button';

interface PrintButtonProps {
  label: string;
  createDocument: () => PrintDocument;
}

export function PrintButton({ label, createDocument }: PrintButtonProps): ReactNode {
  const printAction = useAction(() => printHtml(renderDocumentHtml(createDocument())));
  return (
    <Button
      icon={Printer}
      label={label}
      busy={printAction.isPending}
      onPress={printAction.mutate}
    />
  );
}
