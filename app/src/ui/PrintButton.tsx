import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { printHtml } from '../platform/print';
import { renderDocumentHtml, type PrintDocument } from '../platform/printDocument';
import { ActionButton } from './ActionButton';

interface PrintButtonProps {
  label: string;
  createDocument: () => PrintDocument;
}

export function PrintButton({ label, createDocument }: PrintButtonProps): ReactNode {
  return (
    <ActionButton
      icon={Printer}
      label={label}
      action={() => printHtml(renderDocumentHtml(createDocument()))}
    />
  );
}
