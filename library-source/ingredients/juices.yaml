- id: lemon-juice
  name: lemon juice
  aliases: [fresh lemon juice]
  description: Squeeze it the day you use it, since bottled juice tastes flat and slightly bitter.
  substituteIds: [lime-juice]
  madeFromIds: [lemon]

- id: lime-juice
  name: lime juice
  aliases: [fresh lime juice]
  description: At its best within a few hours of squeezing and noticeably stale the next day.
  substituteIds: [lemon-juice]
  madeFromIds: [lime]

- id: orange-juice
  name: orange juice
  aliases: [fresh orange juice, OJ]
  description: Juice from navel oranges turns bitter as it stands, so squeeze those at the last moment.
  madeFromIds: [orange]

- id: blood-orange-juice
  name: blood orange juice
  parentId: orange-juice
  description: Deep red and a little tarter than ordinary orange juice.
  substituteIds: [orange-juice]
  madeFromIds: [blood-orange]

- id: grapefruit-juice
  name: grapefruit juice
  aliases: [pink grapefruit juice]
  description: White is drier and pink is sweeter; both can interact with some prescription medicines.
  madeFromIds: [grapefruit]

- id: yuzu-juice
  name: yuzu juice
  aliases: [yuzu]
  description: An intensely floral Japanese citrus juice; buy the unsalted kind for drinks.
  substituteIds: [lemon-juice]

- id: pineapple-juice
  name: pineapple juice
  description: Shakes up into a soft foam, whether fresh or canned.
  madeFromIds: [pineapple]

- id: apple-juice
  name: apple juice
  description: Clear and sweet, it lengthens a drink without taking over.
  substituteIds: [apple-cider]

- id: apple-cider
  name: apple cider
  aliases: [cloudy apple juice, sweet cider]
  parentId: apple-juice
  description: Unfiltered, alcohol-free apple juice with more body than the clear kind; buy it pasteurized for children.
  substituteIds: [apple-juice]

- id: cranberry-juice
  name: cranberry juice
  aliases: [cranberry juice cocktail, cranberry juice drink]
  description: The sweetened kind that bars use, much milder than pure pressed cranberry.

- id: pomegranate-juice
  name: pomegranate juice
  description: Its tannins give alcohol-free drinks some of the grip of red wine.
  substituteIds: [cranberry-juice]
  madeFromIds: [pomegranate-seeds]

- id: grape-juice
  name: grape juice
  aliases: [Concord grape juice, red grape juice, purple grape juice]
  description: Dark, musky and sweet enough to need citrus or soda.

- id: white-grape-juice
  name: white grape juice
  description: A pale, gently sweet base for alcohol-free sangria and punch.
  substituteIds: [apple-juice]

- id: tart-cherry-juice
  name: tart cherry juice
  aliases: [sour cherry juice, cherry juice]
  description: Pressed from sour cherries; dilute it first if the label says concentrate.
  substituteIds: [pomegranate-juice]

- id: tomato-juice
  name: tomato juice
  description: Brands differ widely in salt, so taste before seasoning.

- id: clam-tomato-juice
  name: clam-tomato juice
  aliases: [Clamato]
  allergens: [shellfish, celery]
  description: Seasoned tomato juice thinned with clam broth, the base of Canada's Caesar.
  substituteIds: [tomato-juice]

- id: carrot-juice
  name: carrot juice
  description: Naturally sweet, and best bought from the refrigerated shelf.
  madeFromIds: [carrot]

- id: mango-nectar
  name: mango nectar
  aliases: [mango juice]
  description: Sweetened, thinned mango purée that settles and needs shaking.

- id: guava-nectar
  name: guava nectar
  aliases: [guava juice]
  description: A pink, slightly grainy drink with the fruit's perfume and none of its seeds.

- id: peach-nectar
  name: peach nectar
  aliases: [peach juice]
  description: A pourable, sweetened stand-in for ripe peaches.
  substituteIds: [peach-puree]

- id: pear-nectar
  name: pear nectar
  aliases: [pear juice]
  description: Mild and velvety, it takes well to ginger and woody herbs.
  substituteIds: [apple-juice]

- id: passion-fruit-juice
  name: passion fruit juice
  aliases: [passion fruit nectar]
  description: A diluted, sweetened drink, far gentler than the purée.

- id: passion-fruit-puree
  name: passion fruit purée
  aliases: [passion fruit pulp]
  description: Unsweetened pulp that is nearly as sour as citrus, often sold frozen.
  preparation: Scoop out 200 g passion fruit pulp, pulse for 3 seconds in a blender and press through a sieve. Keeps for 3 days refrigerated or 3 months frozen.
  madeFromIds: [passion-fruit]
  gramsPerCup: 240

- id: peach-puree
  name: peach purée
  aliases: [white peach purée]
  description: Made from white peaches, it gives a Bellini its blush and body.
  preparation: Blend 300 g ripe peeled and pitted peaches until smooth, with 5 ml lemon juice if you have it, then sieve. Keeps for 1 day refrigerated or 3 months frozen.
  substituteIds: [peach-nectar]
  madeFromIds: [peach]
  gramsPerCup: 240

- id: coconut-water
  name: coconut water
  allergens: [coconut]
  description: The clear, faintly salty liquid of young coconuts.

- id: sugarcane-juice
  name: sugarcane juice
  aliases: [sugar cane juice, cane juice]
  description: Grassy and sweet, it darkens within hours, so buy it freshly pressed or frozen.

- id: aloe-vera-juice
  name: aloe vera juice
  aliases: [aloe juice]
  description: Buy only purified inner-leaf juice that is labeled for drinking.

- id: sea-buckthorn-juice
  name: sea buckthorn juice
  aliases: [sea buckthorn]
  description: A very sour orange berry juice whose natural oil separates in the bottle.

- id: verjus
  name: verjus
  aliases: [verjuice]
  allergens: [sulfites]
  description: Pressed unripe grapes, with a softer and more wine-like acidity than lemon.
