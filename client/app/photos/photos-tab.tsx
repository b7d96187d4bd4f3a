import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, QueryView, Row, Skeleton, Text } from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { useAppNavigation, useFormatters } from '@/hooks';
import { radii, spacing } from '@/theme';

import { useListPhotoPagesInfiniteQuery } from '../clients/client-file-api';
import { AddPhotoSheet, type PhotoTarget } from './add-photo-sheet';
import { PendingPhotoSheet } from './pending-photo-sheet';
import { isStored, photoKinds, type AnyPhoto, type PhotoPair } from './photo-pairs';
import { EmptyPhotoTile, PhotoTile } from './photo-tile';
import { usePhotoPairs } from './use-photo-pairs';

export function PhotosTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListPhotoPagesInfiniteQuery(clientId);
  const pairs = usePhotoPairs(clientId);
  const [target, setTarget] = useState<PhotoTarget>();
  const [pendingPhotoId, setPendingPhotoId] = useState<string>();
  const addAction = { label: t('photos.add'), onPress: () => setTarget({}) };

  function openPhoto(pair: PhotoPair, photo: AnyPhoto): void {
    if (isStored(photo)) navigation.navigate('PhotoComparison', { clientId, pairKey: pair.key });
    else setPendingPhotoId(photo.id);
  }

  // The pairs are outside QueryView, because pending photos show offline too.
  return (
    <>
      {pairs.length > 0 && <Button {...addAction} variant="tinted" icon="plus" isSmall />}
      {pairs.map((pair) => (
        <PairCard
          key={pair.key}
          pair={pair}
          onOpen={(photo) => openPhoto(pair, photo)}
          onAdd={setTarget}
        />
      ))}
      <QueryView query={query} isCompact skeleton={<Skeleton height={250} radius={radii.card} />}>
        {() =>
          pairs.length === 0 ? (
            <EmptyState
              isCompact
              icon="camera"
              title={t('photos.empty')}
              message={t('photos.emptyHint')}
              action={addAction}
            />
          ) : (
            <LoadMoreButton query={query} />
          )
        }
      </QueryView>
      {target && (
        <AddPhotoSheet {...target} clientId={clientId} onClose={() => setTarget(undefined)} />
      )}
      <PendingPhotoSheet photoId={pendingPhotoId} onClose={() => setPendingPhotoId(undefined)} />
    </>
  );
}

interface PairCardProps {
  pair: PhotoPair;
  onOpen: (photo: AnyPhoto) => void;
  onAdd: (target: PhotoTarget) => void;
}

function PairCard({ pair, onOpen, onAdd }: PairCardProps): ReactNode {
  const { formatRelativeDate, toLocalDateTime } = useFormatters();
  const appointment = [pair.before, pair.after].find(isStored)?.appointment;

  return (
    <Card>
      <Row canWrap justify="space-between" gap={spacing.tiny}>
        <Text preset="label">
          {formatRelativeDate(appointment?.date ?? toLocalDateTime(pair.takenAtMs).date)}
        </Text>
        {appointment && <Text preset="caption">{appointment.serviceNames.join(' + ')}</Text>}
      </Row>
      <Row gap={spacing.small}>
        {photoKinds.map((kind) => {
          const photo = pair[kind];
          return photo ? (
            <PhotoTile key={kind} photo={photo} onPress={() => onOpen(photo)} />
          ) : (
            <EmptyPhotoTile
              key={kind}
              kind={kind}
              onPress={() => onAdd({ kind, pairId: pair.pairId })}
            />
          );
        })}
      </Row>
    </Card>
  );
}
