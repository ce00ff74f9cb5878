import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '@/components/ui/FormScreen';
import type { IconName } from '@/components/ui/Icon';
import { StepIntro } from '@/components/ui/StepIntro';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const FLOW_TITLES = { backup: 'Encrypted backup', restore: 'Restore a backup' };

type FlowStepProps = {
  flow: keyof typeof FLOW_TITLES;
  icon?: IconName;
  title: string;
  message: string;
  dismissal: 'back' | 'close';
  onDismiss: () => void;
  footer: ReactNode;
  children: ReactNode;
};

/** One step of a backup or restore. Steps are not routes, so it announces itself and handles Android's Back. */
export function FlowStep({
  flow,
  icon,
  title,
  message,
  children,
  ...formProps
}: FlowStepProps): ReactElement {
  useAnnouncement(title);
  useAndroidBack(formProps.onDismiss);
  return (
    <FormScreen title={FLOW_TITLES[flow]} {...formProps}>
      <StepIntro icon={icon} title={title} message={message} />
      {children}
    </FormScreen>
  );
}
