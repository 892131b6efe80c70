import { useRef } from 'react';
import type Svg from 'react-native-svg';

import { hasErrorCode } from '@/api';
import {
  Button,
  Column,
  ConnectionBanner,
  QueryPlaceholder,
  Screen,
  showToast,
  type QueryState,
} from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import { useInviteQuery, type InviteTarget } from '@/queries/invites';

import { InviteCard, type InviteSubject } from './invite-card';
import { InviteLink } from './invite-link';
import { InviteSkeleton } from './invite-skeleton';
import { RegenerateButton } from './regenerate-button';

type ShareInviteProps<Data> = {
  target: InviteTarget;
  subjectQuery: QueryState<Data>;
  describeSubject: (data: Data) => InviteSubject;
};

const showFailure = () => showToast(translate('invites.share.failed'), 'danger');

export function ShareInvite<Data>({
  target,
  subjectQuery,
  describeSubject,
}: ShareInviteProps<Data>) {
  const { sharing, clipboard } = useDevice();
  const inviteQuery = useInviteQuery(target);
  const qrCodeRef = useRef<Svg>(null);
  const screenProps = {
    title: translate(`invites.share.${target.kind}Title`),
    fallbackHref: target.kind === 'team' ? `/teams/${target.id}` : `/tournaments/${target.id}`,
  } as const;
  const refetch = () => Promise.all([inviteQuery.refetch(), subjectQuery.refetch()]);

  // A former captain still has the invite in the cache.
  const isRefused = hasErrorCode(inviteQuery.error, 'forbidden', 'not_found');
  const invite = isRefused ? undefined : inviteQuery.data;
  if (!invite || subjectQuery.data === undefined) {
    const { error, isFetching } = invite ? subjectQuery : inviteQuery;
    return (
      <Screen {...screenProps}>
        <QueryPlaceholder
          query={{ data: undefined, error, isFetching, refetch }}
          skeleton={<InviteSkeleton />}
        />
      </Screen>
    );
  }

  const subject = describeSubject(subjectQuery.data);
  const { url, code } = invite;

  function handleCopy() {
    clipboard.copyText(url).then(() => showToast(translate('invites.share.copied')), showFailure);
  }

  function handleShareImage() {
    qrCodeRef.current?.toDataURL((pngBase64) => {
      sharing.shareImage({ fileName: `sideout-${code}.png`, pngBase64 }).catch(showFailure);
    });
  }

  return (
    <Screen
      {...screenProps}
      onRefresh={refetch}
      footer={
        <Button
          label={translate('invites.share.action')}
          icon="share-outline"
          onPress={() => sharing.shareLink({ message: subject.message, url }).catch(showFailure)}
        />
      }
    >
      <ConnectionBanner error={inviteQuery.error} />
      <InviteCard subject={subject} invite={invite} qrCodeRef={qrCodeRef} />
      <InviteLink url={url} onCopy={handleCopy} />
      <Column gap="none">
        <Button
          label={translate('invites.share.shareImage')}
          icon="image-outline"
          variant="text"
          onPress={handleShareImage}
        />
        <RegenerateButton target={target} name={subject.name} />
      </Column>
    </Screen>
  );
}
