import type { ComponentProps } from 'react';

import { Icon } from '../../components/ui/Icon';
import { MenuRow } from '../../components/ui/MenuRow';
import { showErrorToast } from '../../components/ui/toast';
import { useServices } from '../../services/ServicesContext';

type LinkRowProps = ComponentProps<typeof MenuRow> & { url: string };

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...props }: LinkRowProps) {
  const { systemSettings } = useServices();
  return (
    <MenuRow
      {...props}
      trailing={<Icon name="open-outline" color="textMuted" size={17} />}
      onPress={() => systemSettings.openUrl(url).catch(showErrorToast)}
    />
  );
}
