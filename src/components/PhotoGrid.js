import { useState } from 'react';
import { useLayout } from '../hooks/useLayout';
import { useWidth } from '../hooks/useWidth';
import { CardList } from './CardList';
import { Column } from './Column';
import { Grid } from './Grid';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const NARROWEST_TILE = { phone: 160, wide: 220 };
const LOOK_AHEAD = 4;

/**
 * Any number of thumbnails that open in a viewer, filling a Screen with `scroll={false}`. A photo is
 * `{path, title, details}`, with a few short lines as `details`; its API path takes a `size` of 'thumbnail' or 'full'.
 * It may have an `action` for the viewer, and `local: {source(), file()}` to be read from this device instead.
 * Where they come in pages, `total` counts them all and `onEndReached` asks for more.
 */
export function PhotoGrid({ photos, total = photos.length, header, empty, onEndReached }) {
  const { isPhone } = useLayout();
  const [width, onLayout] = useWidth();
  const [openPath, setOpenPath] = useState(null);

  const columns = Math.max(2, Math.floor(width / NARROWEST_TILE[isPhone ? 'phone' : 'wide']));
  const rows = Array.from({ length: Math.ceil(photos.length / columns) }, (_, row) =>
    photos.slice(row * columns, (row + 1) * columns),
  );
  const openIndex = photos.findIndex(({ path }) => path === openPath);

  function show(photo) {
    setOpenPath(photo.path);
    if (photos.indexOf(photo) + LOOK_AHEAD >= photos.length) onEndReached?.();
  }

  const renderRow = (row) => (
    <Grid columns={columns}>
      {row.map((photo) => (
        <PhotoTile key={photo.path} photo={photo} onPress={() => show(photo)} />
      ))}
    </Grid>
  );

  return (
    // Until it is measured, a wide grid would show two huge tiles for a moment.
    <Column grow onLayout={onLayout} style={{ opacity: width || isPhone ? 1 : 0 }}>
      <CardList
        {...{ rows, header, empty, onEndReached }}
        keyOf={([first]) => first.path}
        renderCard={renderRow}
        initialNumToRender={4}
        windowSize={3}
      />
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          total={Math.max(total, photos.length)}
          index={openIndex}
          onShow={show}
          onClose={() => setOpenPath(null)}
        />
      )}
    </Column>
  );
}
