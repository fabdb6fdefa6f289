import { Grid } from '../../../components/Grid';
import { Skeleton } from '../../../components/Skeleton';
import { useLayout } from '../../../hooks/useLayout';

export function DashboardSkeleton() {
  const { isPhone, isDesktop } = useLayout();
  const four = (height) => [1, 2, 3, 4].map((key) => <Skeleton key={key} height={height} />);
  return (
    <>
      <Grid columns={isPhone ? 2 : 4}>{four(136)}</Grid>
      <Grid columns={isDesktop ? [3, 2] : 1}>{four(420)}</Grid>
    </>
  );
}
