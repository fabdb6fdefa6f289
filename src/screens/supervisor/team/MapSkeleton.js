import { Column } from '../../../components/Column';
import { Grid } from '../../../components/Grid';
import { Skeleton } from '../../../components/Skeleton';
import { MapColumns } from './MapColumns';

const FIGURE_HEIGHT = 108;
const CARD_HEIGHT = 124;

/** Holds the place of a ListWithMap, under a row of so many `figures`. */
export function MapSkeleton({ figures = 0 }) {
  const cards = <Skeleton height={CARD_HEIGHT} count={3} />;

  return (
    <Column gap="md">
      {figures > 0 && (
        <Grid columns={figures}>
          {Array.from({ length: figures }, (_, index) => (
            <Skeleton key={index} height={FIGURE_HEIGHT} />
          ))}
        </Grid>
      )}
      <MapColumns list={cards} map={<Skeleton height={396} />} />
    </Column>
  );
}
