import { PRESCRIPTION_STATUS_NAMES, regimenText } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner, Button, FailureBanner, OnlineButton } from '../../../components/index.ts';
import type { OrderForm } from '../hooks/useOrderForm.ts';

export function OrderFooter({ form, action }: { form: OrderForm; action: string }): ReactNode {
  const { overtakenBy: latest } = form;
  if (latest)
    return (
      <>
        <Banner
          tone="danger"
          title="Changed since you opened it."
          text={`${latest.doctorName} saved version ${latest.version}: ${regimenText(latest)}, ${PRESCRIPTION_STATUS_NAMES[latest.status].toLowerCase()}. What you entered is kept here, unsaved.`}
        />
        <Button
          text={`Continue from version ${latest.version}`}
          look="grey"
          onPress={form.continueFromLatest}
        />
      </>
    );
  return (
    <>
      <FailureBanner message={form.error} />
      <OnlineButton text={action} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
