import { clampToRange } from '@steady-set/core/clamp';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { GUTTER } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { StageBeatBar } from '../stage/StageBeatBar';
import { StatusRow } from '../stage/StatusRow';
import { useSafeSize } from '../../hooks/useSafeSize';
import { AdvanceArea } from './AdvanceArea';
import { FocusHeader } from './FocusHeader';
import { NextSong, SongName, SongNotes, SongTempo } from './FocusSong';
import { FocusTransport } from './FocusTransport';

/** The header, the status row, the transport and two lines of notes. */
const PORTRAIT_RESERVED_HEIGHT = 300;
/** The header and the status row. */
const LANDSCAPE_RESERVED_HEIGHT = 100;

type FocusLayoutProps = Omit<ComponentProps<typeof FocusHeader>, 'children'>;

function FocusStatus({ scale, isLocked }: { scale: number; isLocked: boolean }): ReactElement {
  const fontSize = Math.round(clampToRange(18 * scale, { min: 16, max: 30 }));
  return (
    <View className="z-10 px-4 py-1">
      <StatusRow
        testIDPrefix="focus"
        fontSize={fontSize}
        isLocked={isLocked}
        // The inset keeps a near miss of Mute or Restart from ending the song.
        background={<AdvanceArea isLocked={isLocked} className="absolute inset-x-6 inset-y-0" />}
      />
    </View>
  );
}

export function PortraitFocus(props: FocusLayoutProps): ReactElement {
  const { isLocked } = props;
  const { width, height } = useSafeSize();
  const scale = Math.min(width / 390, height / 700);
  const nameBox = {
    width: width - 2 * GUTTER,
    height: (height - PORTRAIT_RESERVED_HEIGHT) * 0.3,
  };
  return (
    <>
      <FocusHeader {...props} />
      <AdvanceArea isLocked={isLocked} className="px-4">
        <StageBeatBar height={Math.round(height * 0.12)} />
      </AdvanceArea>
      <FocusStatus scale={scale} isLocked={isLocked} />
      <AdvanceArea testID="focus-song" isLocked={isLocked} className="px-4">
        <SongName scale={scale} box={nameBox} />
        <SongTempo scale={scale} />
      </AdvanceArea>
      <SongNotes scale={scale} isLocked={isLocked} />
      <AdvanceArea isLocked={isLocked} className="px-4">
        <NextSong scale={scale} />
      </AdvanceArea>
      <FocusTransport isLocked={isLocked} />
    </>
  );
}

/** The song on the left; notes, next song and transport on the right. */
export function LandscapeFocus(props: FocusLayoutProps): ReactElement {
  const { isLocked } = props;
  const { isTablet } = useLayout();
  const { width, height } = useSafeSize();
  const scale = Math.min(width / 760, height / 400);
  const nameBox = {
    width: width / 2 - 2 * GUTTER,
    height: (height - LANDSCAPE_RESERVED_HEIGHT) * 0.33,
  };
  const beatBar = (
    <AdvanceArea isLocked={isLocked} className={isTablet ? 'px-4' : ''}>
      <StageBeatBar height={Math.round(height * 0.18)} />
    </AdvanceArea>
  );
  return (
    <>
      <FocusHeader {...props}>{!isTablet && beatBar}</FocusHeader>
      {isTablet && beatBar}
      <View className={`flex-1 flex-row ${isTablet ? 'pt-7' : 'pt-1'}`}>
        <View className="w-1/2 pb-2">
          <AdvanceArea testID="focus-song" isLocked={isLocked} className="flex-1 px-4">
            <SongName scale={scale} box={nameBox} />
            <SongTempo scale={scale} />
          </AdvanceArea>
          <FocusStatus scale={scale} isLocked={isLocked} />
        </View>
        <View className="w-1/2" style={{ paddingTop: 6 * scale }}>
          <SongNotes scale={scale} isLocked={isLocked} />
          <AdvanceArea isLocked={isLocked} className="px-4">
            <NextSong scale={scale} />
          </AdvanceArea>
          <FocusTransport isLocked={isLocked} />
        </View>
      </View>
    </>
  );
}
