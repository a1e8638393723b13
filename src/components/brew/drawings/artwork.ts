import type { BrewMethodId } from '@/lib/brew/catalog';

export const ARTWORK_SIZE = 120;

/** SVG path data in a square of `ARTWORK_SIZE`, keyed by the part that each path draws. */
export type Artwork = {
  outlines: Record<string, string>;
  /** Drawn with a thinner stroke than `outlines`. */
  details: Record<string, string>;
  fills: Record<string, string>;
};

export const BREWER_ARTWORK: Record<BrewMethodId, Artwork> = {
  v60: {
    outlines: {
      cone: 'M28 9H92M32 9L52 45M88 9L68 45',
      coneHandle: 'M84 17C101 14 100 36 74 35',
      plate: 'M39 45H81a2.5 2.5 0 0 1 0 5H39a2.5 2.5 0 0 1 0-5Z',
      server:
        'M38 56H77L75 64C82 74 89 86 89 100Q89 112 77 112H43Q31 112 31 100C31 86 38 74 45 64Z',
      serverHandle: 'M76 64H91Q96 64 97 69L101 88',
    },
    details: {
      ribs: 'M48 15Q47 22 48 27M59 15Q53 26 54.5 38M69 15Q60 27 59.5 39M79 15Q68 26 64.5 39',
      scale: 'M40 93H47M40 101H47',
    },
    fills: {
      drop: 'M60 64Q64 70 64 72a4 4 0 0 1-8 0Q56 70 60 64Z',
      coffee: 'M34 84H86Q89 92 89 100Q89 112 77 112H43Q31 112 31 100Q31 92 34 84Z',
    },
  },
  chemex: {
    outlines: {
      funnel: 'M48 43L33 9H87L72 43',
      collar: 'M46 43H74L70 54L74 65H46L50 54Z',
      flask: 'M48 65L31 99Q25 112 39 112H81Q95 112 89 99L72 65',
    },
    details: {
      groove: 'M54 9L59 36M66 9L61 36',
      tie: 'M50 54H70M63 57Q63 68 58 76M65 57Q70 65 69 73',
      bead: 'M61 54a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    },
    fills: {
      collar: 'M46 43H74L70 54L74 65H46L50 54Z',
      coffee: 'M37.5 86H82.5L89 99Q95 112 81 112H39Q25 112 31 99Z',
    },
  },
  aeropress: {
    outlines: {
      plungerTop: 'M41 7H79a2.25 2.25 0 0 1 0 4.5H41a2.25 2.25 0 0 1 0-4.5Z',
      plunger: 'M48 12V29M72 12V29',
      chamber: 'M40 29H80M44 29V72M76 29V72',
      flange: 'M34 72H86a2.5 2.5 0 0 1 0 5H34a2.5 2.5 0 0 1 0-5Z',
      mug: 'M39 77V103Q39 113 49 113H71Q81 113 81 103V77',
      mugHandle: 'M81 84H86a9.5 9.5 0 0 1 0 19H81',
    },
    details: {
      seal: 'M48 29V38M72 29V38M44 38H76M44 43H76',
      marks:
        'M58 50a2 2 0 1 0 4 0a2 2 0 1 0-4 0M58 57.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M58 65a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
      filterCap: 'M47 77L48 83H72L73 77M54 78V83M60 78V83M66 78V83',
    },
    fills: {
      chamber: 'M44 53.5H76V72H44Z',
      coffee: 'M39 97H81V103Q81 113 71 113H49Q39 113 39 103Z',
    },
  },
  french_press: {
    outlines: {
      knob: 'M53 11a5 5 0 1 0 10 0a5 5 0 1 0-10 0M58 16V27',
      lid: 'M34 38C36 30 46 27 58 27S80 30 82 38',
      beaker: 'M28 38H82V101Q82 107 76 107H40Q34 107 34 101V46Z',
      handle: 'M82 50H94Q101 50 101 57V83Q101 92 92 92H82',
      feet: 'M41 107L38 113M75 107L78 113',
    },
    details: {
      rod: 'M58 38V63',
      filter: 'M38 63H78M38 67H78',
      frame: 'M34 50H82M34 92H82M43 92V107M73 92V107',
    },
    fills: { coffee: 'M34 67H82V101Q82 107 76 107H40Q34 107 34 101Z' },
  },
  espresso: {
    outlines: {
      groupHead: 'M17 12H79M24 12V20Q24 25 29 25H67Q72 25 72 20V12',
      basket: 'M29 25V36Q29 46 39 46H57Q67 46 67 36V25',
      handle: 'M67 34H78M78 30.5L108 29a5 5 0 0 1 0 10L78 37.5Z',
      spouts: 'M48 46V51M41 58Q41 51 48 51T55 58',
      cup: 'M25 77H71C71 95 63 106 48 106S25 95 25 77Z',
      cupHandle: 'M71 82C86 79 86 98 66 97',
      saucer: 'M18 107Q22 112 31 112H65Q74 112 78 107',
    },
    details: { streams: 'M41 63V72M55 63V72' },
    fills: {
      handle: 'M78 30.5L108 29a5 5 0 0 1 0 10L78 37.5Z',
      coffee: 'M26 86H70C67 99 60 106 48 106S29 99 26 86Z',
    },
  },
  kalita_wave: {
    outlines: {
      dripper: 'M29 24H91M32 24L44 50M88 24L76 50',
      dripperHandle: 'M86 29H96Q101 29 99 34L95 44',
      plate: 'M35 50H85a2.5 2.5 0 0 1 0 5H35a2.5 2.5 0 0 1 0-5Z',
      server: 'M36 61H78V68C95 79 93 104 77 112H43C27 104 25 79 42 68Z',
      serverHandle: 'M84.5 74C106 68 109 96 89 98',
    },
    details: {
      filter: 'M33 24L28.5 13q4.5-7 9 0t9 0t9 0t9 0t9 0t9 0t9 0L87 24',
      pleats:
        'M37.5 13L41 24M46.5 13L48.5 24M55.5 13L56 24M64.5 13L64 24M73.5 13L71.5 24M82.5 13L79 24',
      ridges: 'M36.5 33H83.5M40 41H80',
      drips: 'M52 68V73M60 70V78M68 68V73',
    },
    fills: { coffee: 'M30.3 86H89.7C90.5 97 86 107.5 77 112H43C34 107.5 29.5 97 30.3 86Z' },
  },
  clever: {
    outlines: {
      lid: 'M28 19Q58 8 88 19M53 13V8H63V13',
      dripper: 'M22 19H94M26 19L45 61M90 19L71 61',
      dripperHandle: 'M87 27H97Q106 27 102 36L97 46Q95 50 90 50H76',
      base: 'M43 61H73L83 70H33ZM36 70V75M80 70V75',
      mug: 'M36 77H80L77 105Q76 113 68 113H48Q40 113 39 105Z',
      mugHandle: 'M80 84C97 81 96 104 78 102',
    },
    details: { ribs: 'M43 27L52 54M58 27V54M73 27L64 54', stream: 'M58 70V93' },
    fills: {
      steepingCoffee: 'M32.8 34H83.2L71 61H45Z',
      coffee: 'M38.3 99H77.7L77 105Q76 113 68 113H48Q40 113 39 105Z',
    },
  },
  moka_pot: {
    outlines: {
      knob: 'M55 16L54 8H62L61 16',
      lid: 'M34 27L54 16H62L82 27',
      upperChamber: 'M23 27H82L74 64H42L37 43Z',
      waist: 'M42 64V72M74 64V72',
      boiler: 'M42 72H74L84 112H32Z',
      handle: 'M82 30H96Q100 30 101 35L104 59L97 60L92 38H80',
    },
    details: {
      upperFacets: 'M56 16L48 27L52 64M60 16L68 27L64 64',
      lowerFacets: 'M52 72L47 112M64 72L69 112',
      valve: 'M55.5 84a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
    },
    fills: {
      waist: 'M42 64H74V72H42Z',
      handle: 'M82 30H96Q100 30 101 35L104 59L97 60L92 38H80Z',
      shadedFacets: 'M68 27H82L74 64H64ZM64 72H74L84 112H69Z',
    },
  },
};

export const TEAPOT_ARTWORK: Artwork = {
  outlines: {
    knob: 'M59 32a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
    lid: 'M47 46Q50 37 63 37T79 46',
    body: 'M45 46H81C101 58 101 88 81 99H45C25 88 25 58 45 46Z',
    foot: 'M47 99L45 104H81L79 99',
    spout: 'M30 68C21 68 24 53 15 50H6C15 58 10 85 33 87',
    handle: 'M91 56C118 42 122 82 94 85',
  },
  details: {
    steam: 'M11 42C5 35 17 31 11 23M20 39C16 34 24 31 20 26',
    leaf: 'M54 88C51 76 61 71 74 72C74 84 66 91 54 88ZM51 91L66 79',
  },
  fills: { tea: 'M31.2 64H94.8C98.5 77 94 92 81 99H45C32 92 27.5 77 31.2 64Z' },
};

export const GAIWAN_ARTWORK: Artwork = {
  outlines: {
    knob: 'M54 36L52 28H68L66 36',
    lid: 'M28 53C36 31 84 31 92 53',
    bowl: 'M18 53H102C90 62 94 92 72 95H48C26 92 30 62 18 53Z',
    saucer: 'M20 97Q32 106 48 106H72Q88 106 100 97M49 95V101H71V95',
  },
  details: {
    steam: 'M26 40Q21 34 26 28T26 16M94 40Q89 34 94 28T94 16',
    leaf: 'M50 85Q50 71 70 71Q70 85 50 85ZM50 85L62 77',
  },
  fills: { tea: 'M26 64H94C90 76 87 93 72 95H48C33 93 30 76 26 64Z' },
};

export const BAG_ARTWORK: Artwork = {
  outlines: {
    seal: 'M34 8H86V20H34Z',
    pouch: 'M34 20L24 42V108Q24 112 28 112H92Q96 112 96 108V42L86 20',
    label: 'M46 52H74Q82 52 82 60V88Q82 96 74 96H46Q38 96 38 88V60Q38 52 46 52Z',
    bean: 'M60 60a10 14 0 0 1 0 28a10 14 0 0 1 0-28Z',
  },
  details: { crease: 'M61 60C53 70 67 78 59 88', valve: 'M60 32a3 3 0 0 1 0 6a3 3 0 0 1 0-6Z' },
  fills: { label: 'M46 52H74Q82 52 82 60V88Q82 96 74 96H46Q38 96 38 88V60Q38 52 46 52Z' },
};
