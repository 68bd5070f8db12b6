- id: water
  name: water
  aliases: [cold water, still water, filtered water, tap water]
  description: Filter it if it smells of chlorine, which shows most in tea, coffee and lightly flavored drinks.

- id: hot-water
  name: hot water
  aliases: [boiling water, warm water]
  description: Heat it from cold in a kettle, since water from the hot tap can taste of the tank.
  madeFromIds: [water]

- id: ice
  name: ice
  aliases: [ice cubes]
  description: Hard cubes straight from the freezer chill with less dilution than wet ones from a bucket.
  gramsPerCup: 140

- id: crushed-ice
  name: crushed ice
  aliases: [pebble ice, shaved ice]
  description: Small fragments that chill and dilute quickly, as juleps, swizzles and tiki drinks require.
  preparation: Wrap 200 g ice cubes in a clean towel and pound with a rolling pin to pea size. Use at once, or freeze for up to 1 day.
  madeFromIds: [ice]
  gramsPerCup: 170

- id: large-ice-cube
  name: large ice cube
  aliases: [ice block, ice sphere]
  parentId: ice
  description: One big block melts slowly, so a spirit-forward drink or a bowl of punch holds its strength.
  substituteIds: [ice]
