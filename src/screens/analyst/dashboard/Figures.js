import { memo } from 'react';
import { Grid } from '../../../components/Grid';
import { useLayout } from '../../../hooks/useLayout';
import { FindingsCard } from './FindingsCard';
import { Headline } from './Headline';
import { LeftOutNotice } from './LeftOutNotice';
import { MissingNotice } from './MissingNotice';
import { PhotoCard } from './PhotoCard';
import { PlacesCard } from './PlacesCard';
import { SellInCard } from './SellInCard';
import { SkuCard } from './SkuCard';
import { TrendCard } from './TrendCard';
import { tellingGrids } from './views';

/** Every card of a view. Memoised, so that the old figures are not drawn again while new ones load. */
export const Figures = memo(function Figures(props) {
  const { isDesktop } = useLayout();
  const { figures } = props;
  const oneSku = figures.skus.length === 1;
  const twoGrids = !oneSku && figures.photos.total > 0 && tellingGrids(figures).length > 0;
  const [sellIn, findings] = [<SellInCard key="sellIn" {...props} />, <FindingsCard key="findings" {...props} />];

  return (
    <>
      <MissingNotice missing={figures.missing} />
      {figures.leftOut.length > 0 && <LeftOutNotice figures={figures} />}
      <Headline figures={figures} />
      <Grid columns={isDesktop ? [3, 2] : 1}>
        {isDesktop || figures.findings.length === 0 ? [sellIn, findings] : [findings, sellIn]}
        {oneSku ? <PlacesCard {...props} /> : <SkuCard {...props} />}
        <TrendCard {...props} />
      </Grid>
      <Grid columns={isDesktop && twoGrids ? [3, 2] : 1}>
        {!oneSku && <PlacesCard {...props} />}
        <PhotoCard {...props} />
      </Grid>
    </>
  );
});
