export type KitItem = {
  name: string;
  category: 'Camera' | 'Lens' | 'Light' | 'Carry' | 'Support' | 'Spares' | 'Safety';
  /** One line, for a suggestion on Detail. */
  summary: string;
  reason: string;
  assignments: string;
  tip: string;
};

export const KIT_ITEMS = {
  'compact-camera': {
    name: 'Compact camera',
    category: 'Camera',
    summary: 'Small enough that nobody poses',
    reason:
      'People read a big body and a long lens as press, and they perform or turn away. A fixed-lens compact reads as a neighbor. Its leaf shutter is close to silent and syncs with flash at almost any speed.',
    assignments: 'Markets, block parties and processions: anywhere you work at arm’s length.',
    tip: 'Set it before you leave the train: 1/500, f/8, auto ISO. Turn off the focus lamp and the beep, and leave it switched on.',
  },
  'wide-prime': {
    name: '28 mm prime',
    category: 'Lens',
    summary: 'For working inside the crowd',
    reason:
      'A packed sidewalk gives you no room to step back. At 28 mm you can hold a face, the sign above it and the block behind it in one frame, and the picture feels like standing there.',
    assignments:
      'Marches, street festivals and a parade’s formation blocks, before the barricades begin.',
    tip: 'Zone focus. On full frame, f/8 at 2.5 m keeps everything from about 1.4 m to 10 m sharp, so nothing hunts when the moment comes.',
  },
  'fast-prime': {
    name: '85 mm f/1.4',
    category: 'Lens',
    summary: 'Faces, after the light has gone',
    reason:
      'A side street loses its sun long before sunset. This lens gathers four times the light of an f/2.8 zoom, and lifts one face out of the scaffolding and signs behind it.',
    assignments: 'Vigils, ceremonies and evening stages, where a flash would be rude or useless.',
    tip: 'Stop down to f/2 for anyone who is moving. Under LED street lights, use the mechanical shutter to keep bands out of the frame.',
  },
  'telephoto-zoom': {
    name: '70–200 mm zoom',
    category: 'Lens',
    summary: 'Reach from behind the barricade',
    reason:
      'Without a press card you stay behind the barricades, and an avenue is five lanes wide. The long end reaches the center line, and stacks ten blocks of flags and heads into one wall.',
    assignments: 'Parades, races and film shoots seen from across the street.',
    tip: 'Find the corner where the route turns. The march comes straight at you there, and you can shoot down its length without leaving the curb.',
  },
  flash: {
    name: 'Small flash',
    category: 'Light',
    summary: 'Opens shadows and carries the night',
    reason:
      'Noon puts every eye in shadow, and a night feast is lit from above by bare bulbs. A little flash brings the faces back without changing the street behind them.',
    assignments:
      'Festivals after dark, and costumes against the sun. Leave it off at vigils and near a film set.',
    tip: 'Expose for the street a stop under, then add flash at 1/32 power from 2 m and adjust. A half orange gel matches string lights.',
  },
  polarizer: {
    name: 'Polarizer',
    category: 'Light',
    summary: 'Cuts the glare of a high sun',
    reason:
      'Midday glare comes off windshields, glass towers and wet asphalt, and no edit removes it afterwards. A polarizer takes it out and gives flags, fruit and costumes their color back.',
    assignments: 'Daytime parades, markets and anything on the waterfront.',
    tip: 'It works best with the sun at your shoulder, and costs about a stop and a half. Take it off for golden hour, when the glare is the picture.',
  },
  'spare-batteries': {
    name: 'Spare batteries',
    category: 'Spares',
    summary: 'The day outlasts one charge',
    reason:
      'A camera that stays awake between frames drains by the hour, not by the shot. The first battery tends to die as the light gets good, and sooner in a January wind.',
    assignments: 'Anything longer than three hours, and every shoot in winter.',
    tip: 'Charged in the left pocket, spent in the right. In the cold keep them inside your coat: a flat one often revives once it is warm.',
  },
  'memory-cards': {
    name: 'Memory cards',
    category: 'Spares',
    summary: 'Never delete on the street',
    reason:
      'Deleting on a small screen to make room is how the best frame of the day goes missing. Several fast cards also mean that one lost or failed card costs you an hour, not the day.',
    assignments: 'Races and protests, where you shoot in bursts and nothing happens twice.',
    tip: 'Change cards in a lull, before one is full. Put the used one face down in the case, and keep the case on you rather than in the bag.',
  },
  'sling-bag': {
    name: 'Sling bag',
    category: 'Carry',
    summary: 'Swings to the front in a crush',
    reason:
      'A backpack hits people when you turn, and has to come off to change a lens. A sling of five or six litres swings to your chest on the train and becomes a table in the crowd.',
    assignments: 'Long days on foot across two or three assignments.',
    tip: 'Checkpoints at the biggest events turn away backpacks and large bags. Read the police notice the night before, and pack so that you could do without it.',
  },
  'wrist-strap': {
    name: 'Wrist strap',
    category: 'Carry',
    summary: 'Camera in hand, nothing to snag',
    reason:
      'A camera on your chest is a second too far away, and a neck strap catches on banners and barricades. On a wrist strap it is already in your hand, and survives a shove.',
    assignments: 'Protests and any crowd that moves.',
    tip: 'Carry it at your side with a finger on the shutter, and raise it only for the frame. Check the split ring and the cord for wear every month.',
  },
  'mini-tripod': {
    name: 'Mini tripod',
    category: 'Support',
    summary: 'Steady through blue hour',
    reason:
      'Full-size legs block a sidewalk and draw a guard. This one stands on a stoop, a railing post or a mailbox, and holds the half hour after sunset when windows and sky are equally bright.',
    assignments: 'Fireworks, lanterns, tree lightings and the wide shot of a night crowd.',
    tip: 'At 1/4 s walkers blur and anyone standing still stays sharp. Use the two-second timer, and stay off subway grates: they shake.',
  },
  earplugs: {
    name: 'Filtered earplugs',
    category: 'Safety',
    summary: 'The best spot is by the speakers',
    reason:
      'Beside a sound truck or a drum line the level passes 100 dB, which can harm your hearing within fifteen minutes. Filtered plugs turn it down evenly, so you still hear a marshal or a siren.',
    assignments: 'Concerts, carnival parades, firecrackers and anything with a bullhorn.',
    tip: 'Put them in before you get close, and keep the canister on your keys so that it is never in the other bag.',
  },
} satisfies Record<string, KitItem>;

export type KitItemId = keyof typeof KIT_ITEMS;

export const KIT_ITEM_IDS = Object.keys(KIT_ITEMS) as KitItemId[];
