import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useState } from "react";

import { Icon } from "../common/Icon";
import { ListRow, type ListRowProps } from "../common/ListRow";

type SettingsRowProps = Pick<ListRowProps, "title" | "subtitle" | "value" | "onPress"> & {
  icon: LucideIcon;
  isDestructive?: boolean;
};

export function SettingsRow({
  icon,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps): ReactNode {
  return (
    <ListRow
      leading={<Icon icon={icon} color={isDestructive ? "danger" : "accent"} />}
      titleColor={isDestructive ? "danger" : "text"}
      {...rowProps}
    />
  );
}

export type SheetProps = { onClose: () => void };

type SheetRowProps = Omit<SettingsRowProps, "onPress"> & {
  renderSheet: (props: SheetProps) => ReactNode;
};

/** A SettingsRow that opens a bottom sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet({ onClose: () => setIsOpen(false) })}
    </>
  );
}
