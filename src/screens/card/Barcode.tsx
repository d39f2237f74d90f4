import React from 'react';
import Svg, { Path } from 'react-native-svg';

import { encodeCode128 } from '../../services/card/code128';
import { palette } from '../../themes';

const QUIET_ZONE_MODULES = 10;
const HEIGHT = 48;

interface BarcodeProps {
  value: string;
}

/** A Code 128 symbol that fills the available width, quiet zones included. */
function Barcode({ value }: BarcodeProps): React.JSX.Element {
  const modules = encodeCode128(value);
  const barsPath = [...modules.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1h-${bar.length}z`)
    .join('');
  const totalModules = modules.length + 2 * QUIET_ZONE_MODULES;

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`${-QUIET_ZONE_MODULES} 0 ${totalModules} 1`}
      preserveAspectRatio="none"
    >
      <Path d={barsPath} fill={palette.black} />
    </Svg>
  );
}

export default Barcode;
