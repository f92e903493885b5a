import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { PropsWithChildren } from 'react';
import { useTheme } from '../../theme/theme';

const PERFORATION_OFFSETS = Array.from(
  { length: 11 },
  (_, index) => 22 + index * 19,
);

/** Semicircles of growing radius: film on its reel. */
const REEL_SPIRAL_PATH =
  'M118 142a4 4 0 0 1 8 0a8 8 0 0 1-16 0a12 12 0 0 1 24 0a16 16 0 0 1-32 0a20 20 0 0 1 40 0a24 24 0 0 1-48 0';

function Canvas({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 240 240">
      <Circle cx={120} cy={120} r={112} fill={colors.accentTint} />
      {children}
    </Svg>
  );
}

export function FilmIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <G transform="rotate(-12 120 120)">
        <Rect
          x={14}
          y={68}
          width={214}
          height={92}
          rx={10}
          fill={colors.accent}
        />
        {PERFORATION_OFFSETS.flatMap(x =>
          [75, 145].map(y => (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={8}
              height={8}
              rx={2}
              fill={colors.accentTint}
            />
          )),
        )}
        {[24, 91, 158].map(x => (
          <Rect
            key={x}
            x={x}
            y={91}
            width={60}
            height={46}
            rx={5}
            fill={colors.surface}
          />
        ))}
        <Path
          d="M30 131l14-19 10 11 8-8 16 16zM164 131l20-27 28 27z"
          fill={colors.accent}
          opacity={0.45}
        />
      </G>
      <Path
        d="M156 160l34 36"
        stroke={colors.text}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Circle
        cx={127}
        cy={128}
        r={41}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={9}
      />
      <Circle cx={141} cy={113} r={7} fill={colors.accent} />
      <Path d="M101 146l19-28 12 17 7-8 14 19z" fill={colors.accent} />
    </Canvas>
  );
}

export function MixingIllustration() {
  const { colors } = useTheme();
  const outline = {
    stroke: colors.text,
    strokeWidth: 7,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Canvas>
      <Path
        d="M52 62h86v112a14 14 0 0 1-14 14H74a14 14 0 0 1-14-14V76z"
        fill={colors.surface}
      />
      <Path
        d="M60 112c14-9 26-9 39 0s25 9 39 0v62a14 14 0 0 1-14 14H74a14 14 0 0 1-14-14z"
        fill={colors.accent}
      />
      <Path
        d="M50 62h88v112a14 14 0 0 1-14 14H74a14 14 0 0 1-14-14V76zM138 86h-20"
        fill="none"
        {...outline}
      />
      <Path
        d="M130 138h-12M130 160h-22"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M164 62a12 12 0 0 1 24 0v88a21 21 0 1 1-24 0z"
        fill={colors.surface}
        {...outline}
      />
      <Circle cx={176} cy={167} r={11} fill={colors.accent} />
      <Path
        d="M176 160v-58"
        stroke={colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Canvas>
  );
}

export function TankIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d="M40 150a82 82 0 0 1 22-92M62 58l-19 1M62 58l-1 19M200 90a82 82 0 0 1-22 92M178 182l19-1M178 182l1-19"
        fill="none"
        stroke={colors.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <G transform="rotate(18 120 120)">
        <Rect
          x={79}
          y={76}
          width={82}
          height={108}
          rx={14}
          fill={colors.surface}
        />
        <Path
          d="M79 106c14-7 27-7 41 0s27 7 41 0v64a14 14 0 0 1-14 14H93a14 14 0 0 1-14-14z"
          fill={colors.accent}
        />
        <Path
          d={REEL_SPIRAL_PATH}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={79}
          y={76}
          width={82}
          height={108}
          rx={14}
          fill="none"
          stroke={colors.text}
          strokeWidth={7}
        />
        <Rect x={73} y={60} width={94} height={28} rx={9} fill={colors.text} />
        <Path
          d="M90 69v10M105 69v10M120 69v10M135 69v10M150 69v10"
          stroke={colors.accentTint}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}

export function NotebookIllustration() {
  const { colors } = useTheme();
  return (
    <Canvas>
      <G transform="rotate(-6 120 120)">
        <Rect
          x={62}
          y={48}
          width={112}
          height={142}
          rx={14}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={7}
        />
        <Path
          d="M52 80h20M52 119h20M52 158h20"
          stroke={colors.text}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d="M92 82h56"
          stroke={colors.accent}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Path
          d="M92 108h56M92 128h40"
          stroke={colors.track}
          strokeWidth={8}
          strokeLinecap="round"
        />
      </G>
      <Circle cx={172} cy={166} r={34} fill={colors.accent} />
      <Path
        d="M172 147l5.9 12 13.1 1.9-9.5 9.2 2.3 13.1-11.8-6.2-11.8 6.2 2.3-13.1-9.5-9.2 13.1-1.9z"
        fill={colors.onAccent}
      />
    </Canvas>
  );
}
