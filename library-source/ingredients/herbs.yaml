- id: mint
  name: mint
  aliases: [mint leaves, mint sprig, fresh mint, spearmint]
  description: Press the leaves gently, since shredded mint tastes bitter and grassy.
  gramsPerCup: 25

- id: basil
  name: basil
  aliases: [basil leaves, sweet basil, fresh basil]
  description: A peppery, clove-scented leaf that blackens in the refrigerator, so keep it in water on the counter.
  gramsPerCup: 24

- id: rosemary
  name: rosemary
  aliases: [rosemary sprig]
  description: A piney herb strong enough to scent a drink from the garnish alone.
  substituteIds: [thyme]
  gramsPerPiece: 2
  pieceNames: [sprig, sprigs]

- id: thyme
  name: thyme
  aliases: [thyme sprig, lemon thyme]
  description: Small, savory leaves that suit honey, pear and lemon.
  substituteIds: [rosemary]
  gramsPerPiece: 0.8
  pieceNames: [sprig, sprigs]

- id: sage
  name: sage
  aliases: [sage leaves, maramiya]
  description: An earthy, camphor-scented leaf that turns bitter if steeped for long.
  gramsPerPiece: 0.5
  pieceNames: [leaf, leaves]

- id: cilantro
  name: cilantro
  aliases: [fresh coriander, coriander leaves]
  description: The tender stems carry as much citrusy flavor as the leaves.
  gramsPerCup: 40

- id: parsley
  name: parsley
  aliases: [flat-leaf parsley]
  description: The flat-leaf kind gives juices a cleaner green taste than the curly one.
  gramsPerCup: 60

- id: dill
  name: dill
  description: Feathery fronds that pair with cucumber, beet and cultured milk.
  gramsPerCup: 50

- id: tarragon
  name: tarragon
  description: French tarragon has the sweet anise flavor that the Russian kind lacks.
  gramsPerCup: 25

- id: shiso
  name: shiso
  aliases: [perilla]
  description: A serrated Japanese leaf with notes of mint, basil and cumin.
  substituteIds: [mint, basil]
  gramsPerPiece: 0.6
  pieceNames: [leaf, leaves]

- id: lemongrass
  name: lemongrass
  aliases: [lemon grass, fever grass]
  description: Bruise the pale lower stalk to release its lemon scent.
  gramsPerPiece: 20
  pieceNames: [stalk, stalks]

- id: pandan-leaves
  name: pandan leaves
  aliases: [pandan, screwpine leaves]
  description: Long blades that smell of vanilla and cooked rice, knotted before they are simmered.
  gramsPerPiece: 5
  pieceNames: [leaf, leaves]

- id: curry-leaves
  name: curry leaves
  aliases: [kadi patta]
  description: Glossy leaves with a nutty citrus aroma, unrelated to curry powder.

- id: lemon-balm
  name: lemon balm
  aliases: [melissa]
  description: A soft leaf of the mint family with a lemon scent and no sourness.
  substituteIds: [lemon-verbena, mint]
  gramsPerCup: 25

- id: lemon-verbena
  name: lemon verbena
  aliases: [verveine, cedrón]
  description: Narrow leaves that keep their intense lemon perfume even when dried.
  substituteIds: [lemon-balm]
  gramsPerCup: 15

- id: wheatgrass
  name: wheatgrass
  description: Young wheat shoots too fibrous to eat, so they are juiced or blended and strained.
  gramsPerCup: 30

- id: edible-flowers
  name: edible flowers
  description: Use pansies, violas or orchids sold as food, never flowers from a florist.
