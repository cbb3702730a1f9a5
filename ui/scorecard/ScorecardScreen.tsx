/** The past week's forecasts beside what happened. */
import { NO_CONNECTION, UNAVAILABLE } from '../../core/freshness';
import type { Place } from '../../core/places/place';
import type { ScoreStation } from '../../core/scorecard/types';
import { waitingWords } from '../../core/scorecard/words';
import type { ResourceView } from '../../state/resource';
import { useScorecard } from '../../state/scorecard';
import { useIsOnline } from '../../state/services';
import { FreshnessNotice, UpdatedStamp } from '../freshness';
import { Notice } from '../Notice';
import { PushedPage } from '../Page';
import { FailureCard, Loaded, LoadingCard, MessageCard } from '../statusCards';
import { Text } from '../Text';
import { MeanErrors } from './MeanErrors';
import { ScoreTableCard } from './ScoreTableCard';

export default function ScorecardScreen({ place }: { place: Place }) {
  const { card, today, station, forecast, observed, isUnsaved, saveAgain } = useScorecard(place);
  const { refresh } = card.kind === 'scored' ? observed : forecast;
  return (
    <PushedPage title="Scorecard" subtitle={place.name} onRefresh={refresh}>
      {isUnsaved && (
        <Notice
          text="The scorecard could not be saved"
          action={{ label: 'Retry', onPress: saveAgain }}
        />
      )}
      {card.kind === 'blank' &&
        (forecast.isFetching ? (
          <LoadingCard label="Getting the forecast" />
        ) : (
          <FailureCard onRetry={refresh} />
        ))}
      {card.kind === 'waiting' && (
        <MessageCard icon="calendar" {...waitingWords(card.firstDate, today)} />
      )}
      {card.kind === 'scored' && (
        <>
          <FreshnessNotice view={observed} zone={place.timeZone} />
          {station ? (
            <>
              <UncachedFailure view={observed} />
              <MeanErrors tables={card.tables} station={station} />
            </>
          ) : (
            <Loaded view={observed} loadingLabel="Getting what was observed">
              {() => (
                <MessageCard
                  icon="unavailable"
                  title={UNAVAILABLE}
                  hint="No airport near here has reported these days."
                />
              )}
            </Loaded>
          )}
          {card.tables.map((table) => (
            <ScoreTableCard key={table.scored} table={table} />
          ))}
          <Text variant="caption" centered>
            Each date keeps the first forecast that this phone saw for it. A plus means that it was
            too warm or too wet.
          </Text>
          <UpdatedStamp view={observed} />
        </>
      )}
    </PushedPage>
  );
}

/** Saved observations outlive the cache, and then no time stamp is left to show with a failure. */
function UncachedFailure({ view }: { view: ResourceView<ScoreStation | null> }) {
  const isOnline = useIsOnline();
  if (view.entry || !view.hasFailed) return null;
  return (
    <Notice
      text={isOnline ? UNAVAILABLE : NO_CONNECTION}
      icon={isOnline ? 'unavailable' : 'offline'}
      action={{ label: 'Retry', onPress: view.refresh }}
    />
  );
}
