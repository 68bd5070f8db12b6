- id: soda-water
  name: soda water
  aliases: [club soda, sparkling water, seltzer, carbonated water, fizzy water]
  description: Keep it very cold and add it last to hold the bubbles.

- id: sparkling-mineral-water
  name: sparkling mineral water
  aliases: [Topo Chico]
  parentId: soda-water
  description: Dissolved minerals give it a slightly salty edge.
  substituteIds: [soda-water]

- id: tonic-water
  name: tonic water
  aliases: [tonic, Indian tonic water]
  description: Bitter with quinine yet nearly as sweet as soda; small bottles stay fizziest.

- id: ginger-beer
  name: ginger beer
  description: A cloudy, alcohol-free soda with real ginger heat.
  substituteIds: [ginger-ale]

- id: ginger-ale
  name: ginger ale
  aliases: [dry ginger]
  description: Clearer and milder than ginger beer, so it leaves a spirit in front.
  substituteIds: [ginger-beer]

- id: cola
  name: cola
  aliases: [Coke, Coca-Cola, Pepsi]
  hasCaffeine: true
  description: A caramel, citrus and spice soda that a squeeze of lime sharpens.

- id: lemon-lime-soda
  name: lemon-lime soda
  aliases: [Sprite, 7UP, clear lemonade]
  description: The clear, sweet soda that British and Australian recipes call lemonade.

- id: lemon-soda
  name: lemon soda
  aliases: [limonata, sparkling lemonade]
  description: A cloudy soda made with juice, tarter than the clear lemon-lime kind.
  substituteIds: [lemon-lime-soda]

- id: bitter-lemon
  name: bitter lemon
  aliases: [lemon tonic]
  description: Tonic water flavored with lemon juice and pith.
  substituteIds: [tonic-water]

- id: grapefruit-soda
  name: grapefruit soda
  aliases: [pink grapefruit soda, Squirt, Ting]
  description: A sweet, lightly bitter soda that suits tequila and salt.

- id: orange-soda
  name: orange soda
  aliases: [Fanta, orangeade]
  description: A bright, candy-sweet soda for punches and floats.

- id: red-bitter-soda
  name: red bitter soda
  aliases: [Sanbittèr, Crodino, Italian bitter soda]
  description: An alcohol-free Italian aperitif in small bottles, with a bitter orange and herb taste.

- id: root-beer
  name: root beer
  aliases: [sarsaparilla]
  description: A wintergreen and vanilla soda that raises a tall foam over ice cream.

- id: cream-soda
  name: cream soda
  aliases: [creaming soda]
  description: A soft, vanilla-flavored soda with almost no acidity.

- id: grape-soda
  name: grape soda
  description: A purple soda with the candy taste of Concord grapes.

- id: malt-soda
  name: malt soda
  aliases: [malta]
  allergens: [gluten]
  description: A dark, unfermented barley drink that tastes of molasses.

- id: sparkling-apple-cider
  name: sparkling apple cider
  aliases: [sparkling apple juice]
  description: Carbonated, alcohol-free apple juice for toasts and punches.
  substituteIds: [ginger-ale]

- id: alcohol-free-sparkling-wine
  name: alcohol-free sparkling wine
  aliases: [non-alcoholic sparkling wine, nosecco]
  allergens: [sulfites]
  description: Drier than sparkling juice, though some brands keep up to 0.5 percent alcohol.
  substituteIds: [sparkling-apple-cider]

- id: lemonade
  name: lemonade
  aliases: [still lemonade]
  description: The still American kind, made of lemon juice, sugar and water.
  preparation: Stir 100 g sugar into 150 ml lemon juice and 750 ml water until dissolved. Keeps for 3 days in the refrigerator.
  madeFromIds: [lemon-juice, sugar, water]

- id: kombucha
  name: kombucha
  hasCaffeine: true
  description: Tart, fizzy fermented tea that can hold a trace of alcohol.
