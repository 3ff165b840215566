import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {
  createContext,
  use,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { IconButton } from './Button';
import { Card } from './Card';
import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const CloseMenuContext = createContext<(() => void) | null>(null);

interface MenuProps {
  title: string;
  /** The button's accessible name. Defaults to `title`. */
  label?: string;
  icon?: Glyph;
}

/** An icon button that opens a sheet of `MenuItem` children. */
export function Menu({
  title,
  label = title,
  icon = EllipsisVertical,
  children,
}: PropsWithChildren<MenuProps>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon={icon} color="muted" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeMenu}>
          <CloseMenuContext value={closeMenu}>
            <Card flush>{children}</Card>
          </CloseMenuContext>
        </Sheet>
      )}
    </>
  );
}

export function MenuItem({
  onPress,
  ...row
}: ComponentProps<typeof ListRow> & { onPress: () => void }): ReactNode {
  const closeMenu = use(CloseMenuContext);

  function handlePress(): void {
    closeMenu?.();
    onPress();
  }

  return <ListRow {...row} onPress={handlePress} />;
}
