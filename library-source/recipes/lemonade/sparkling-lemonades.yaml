- id: sparkling-lemonade
  name: Sparkling Lemonade
  aliases: [Fizzy Lemonade]
  sourceId: traditional
  tags: [Sparkling, Classic, Citrus, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: soda water, amount: 180, unit: ml, note: Very cold }
    - { name: simple syrup, amount: 37.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Strain the lemon juice finely into a tall glass and mix it thoroughly with the simple syrup.
    - Add ice and the lemon slices.
    - Hold the glass at a slant while you add the soda water, and stir no more than once.
  servingTip: For a crowd, keep the juice and syrup mixed in a bottle and add the soda glass by glass.
  info: Bubbles escape wherever they find something rough, such as pulp or sugar crystals. Clear juice and a liquid sweetener keep this lively to the bottom.
  illustrationSpec:
    colors: ['#FEFCE2', '#FAF0A2']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [lemon]
    effects: [bubbles, straw]

- id: sicilian-limonata
  name: Sicilian Limonata
  aliases: [Italian Lemon Soda]
  sourceId: traditional
  tags: [Sparkling, Sour, Citrus, Regional, Aperitif]
  glass: Wine glass
  servings: 4
  prepMinutes: 45
  ingredients:
    - { name: lemon, amount: 380, unit: g, note: 'Unwaxed, plus wedges to garnish' }
    - { name: sparkling mineral water, amount: 720, unit: ml, note: Chilled }
    - { name: sugar, amount: 95, unit: g }
    - { name: hot water, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: basil, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Grate the lemon zest directly over the sugar, so that the spray of oil lands in it too.
    - Stir in the hot water, cover and leave for 10 minutes.
    - Squeeze the lemons into this syrup and refrigerate for 30 minutes.
    - Strain into wine glasses holding a little ice, top with the mineral water and add the wedges and basil.
  servingTip: Drink it with arancini or a paper cone of fried seafood.
  info: Italian lemon sodas are cloudy with real juice and markedly tarter than American ones. Sicily grows most of the country's lemons; wherever yours come from, pick ones that leave a scent on your fingers when scratched.
  illustrationSpec:
    colors: ['#FFF8BC', '#FBE666']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wedge, basil]
    effects: [bubbles]

- id: sparkling-rose-lemonade
  name: Sparkling Rose Lemonade
  aliases: [Rose Lemonade]
  sourceId: original
  tags: [Sparkling, Floral, Brunch, Citrus]
  glass: Flute
  servings: 6
  prepMinutes: 65
  ingredients:
    - {
        name: dried rose petals,
        amount: 4,
        unit: tbsp,
        note: 'Deep pink or red, plus more to garnish',
      }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: soda water, amount: 720, unit: ml, note: Very cold }
    - { name: sugar, amount: 100, unit: g }
    - { name: ginger, amount: 2, unit: slice }
    - { name: hot water, amount: 150, unit: ml }
    - { name: rose water, amount: 0.5, unit: tsp, isOptional: true }
  steps:
    - Dissolve the sugar in the hot water, push the rose petals and ginger under and cover for 15 minutes.
    - Strain and add the lemon juice. The drab brown infusion will turn pink as you stir.
    - Smell it, add the rose water if the petals were faint, and chill for 45 minutes.
    - Fill each flute a third of the way, top with the soda water and float a petal or two.
  servingTip: Use it for the toast at an engagement party or a Mother's Day tea.
  info: A trace of ginger keeps the rose from tasting like perfume. Buy petals sold for tea or cooking, because florists' roses and potpourri are treated with chemicals not meant to be eaten.
  illustrationSpec:
    colors: ['#FEE0E6', '#F7A3BB']
    texture: clear
    dusting: rose-petals
    effects: [bubbles]

- id: seltz-limone-e-sale
  name: Seltz Limone e Sale
  sourceId: traditional
  tags: [Sparkling, Sour, Savory, Regional, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: lemon juice, amount: 37.5, unit: ml, note: Squeezed on the spot }
    - { name: soda water, amount: 210, unit: ml, note: Ice cold and strongly carbonated }
    - { name: salt, amount: 0.25, unit: tsp, note: Fine sea salt }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Put the lemon juice in a cold tumbler and the lemon wedge on its rim.
    - Add the soda water with some force, from a siphon if you have one.
    - Take up the salt on a spoon, plunge it in and stir fast. Drink as the foam rises.
  servingTip: Knock it back standing up, on a sweltering day or at the end of an evening stroll.
  info: The ornate kiosks of Catania serve this from morning until long after midnight. There is no sugar and no ice, and the salt takes the edge off the lemon. It is frankly salty, so begin with half the salt if you are new to it.
  illustrationSpec:
    colors: ['#F8F9DC', '#EEEDA4']
    texture: clear
    garnishes: [lemon-wedge]
    effects: [bubbles]

- id: fresh-lime-soda
  name: Fresh Lime Soda
  aliases: [Nimbu Soda]
  sourceId: traditional
  tags: [Sparkling, Limeade, Regional, Refreshing, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: lime juice, amount: 30, unit: ml }
    - { name: soda water, amount: 240, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dissolve a large pinch of salt in the lime juice and simple syrup at the bottom of a tall glass.
    - Add a few ice cubes and set the lime slice on the rim.
    - Pour in the soda water cautiously, half at first, because it is apt to climb out of the glass.
  servingTip: Bring the opened soda to the table with the glass, ahead of tandoori chicken or a dosa.
  info: Order this anywhere in India and the waiter will ask "sweet, salted or mixed?" This is mixed. For sweet, leave out the salt, and for salted, leave out the syrup.
  illustrationSpec:
    colors: ['#F6FAE4', '#E0EFB5']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]
    effects: [bubbles, straw]

- id: soda-chanh
  name: Soda Chanh
  aliases: [Vietnamese Lime Soda]
  sourceId: traditional
  tags: [Sparkling, Limeade, Regional, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: lime, amount: 75, unit: g }
    - { name: soda water, amount: 180, unit: ml, note: Chilled }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Slice the cheeks off the lime around its core and squeeze them into a glass over the sugar.
    - Drop in a couple of the squeezed pieces and grind them against the sugar with a spoon for 20 seconds.
    - Half fill with crushed ice, add the soda water and the mint, and leave a long spoon in the glass.
  servingTip: Jiggle the spoon between mouthfuls of pho or bánh xèo to bring up more sweetness.
  info: Vietnamese cafés make this with granulated sugar and leave the final stirring to the customer. Cutting around the core gives more juice and keeps the bitter seeds out.
  illustrationSpec:
    colors: ['#F1F8DA', '#D3E99C']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    inclusions: [lime]
    effects: [bubbles, straw]

- id: yuzu-lemonade
  name: Yuzu Lemonade
  aliases: [Yuja Ade]
  sourceId: traditional
  tags: [Sparkling, Citrus, Floral, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: yuja marmalade, amount: 45, unit: g }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 210, unit: ml, note: Chilled }
    - { name: yuzu juice, amount: 1, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: rosemary, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Stir the yuja marmalade with the lemon juice and yuzu juice in a glass until it runs off the spoon.
    - Cover it with ice and slip the lemon slice down the side.
    - Add the soda water, leaving the golden layer undisturbed, and stand the rosemary in the ice.
  servingTip: Mix it with a wide straw and chew the shreds of candied peel as they come up.
  info: Yuzu, or yuja in Korean, smells like lemon, mandarin and grapefruit at once. The fresh fruit is scarce, but Asian groceries sell it preserved in big jars labeled citron tea.
  illustrationSpec:
    colors: ['#FEFBDC', '#FDE680', '#F8BC2A']
    texture: clear
    ice: cubed
    garnishes: [rosemary]
    inclusions: [lemon]
    effects: [bubbles, straw]

- id: green-grape-ade
  name: Green Grape Ade
  aliases: [Cheongpodo Ade]
  sourceId: traditional
  tags: [Sparkling, Fruity, Green, Regional]
  glass: Can glass
  servings: 2
  prepMinutes: 40
  ingredients:
    - { name: green grapes, amount: 220, unit: g, note: 'Seedless, plus a few to garnish' }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: soda water, amount: 360, unit: ml, note: Chilled }
    - { name: sugar, amount: 40, unit: g }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Slice a third of the grapes into thin coins. Pulse the others with the lemon juice for 5 seconds, to a coarse pulp.
    - Mix both with the sugar, press plastic wrap onto the surface to keep it green, and refrigerate for 30 minutes.
    - Spoon into glasses, add ice and fill with the soda water.
    - Garnish with whole grapes and the mint.
  servingTip: Do as Seoul's cafés do and serve it with a slice of fresh cream cake.
  info: In Korea an "ade" is sugared fruit topped with sparkling water, and green grape is a summer favorite. Shine Muscat or another muscat variety gives it the proper flowery scent.
  illustrationSpec:
    colors: ['#F1F8D8', '#CBE68A', '#9FCC4E']
    texture: cloudy
    ice: cubed
    garnishes: [green-grape, mint]
    effects: [bubbles, straw]

- id: domaci-limonada
  name: Domácí Limonáda
  aliases: [Czech Lemonade]
  sourceId: traditional
  tags: [Sparkling, Berry, Regional, Refreshing, Kid-friendly]
  glass: Pitcher
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: raspberries, amount: 125, unit: g }
    - { name: lemon, amount: 170, unit: g, note: Scrubbed }
    - { name: mint, amount: 4, unit: piece, note: Sprigs }
    - { name: orange, amount: 130, unit: g, note: Sliced }
    - { name: elderflower cordial, amount: 90, unit: ml }
    - { name: soda water, amount: 900, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Cut a few slices from the middle of each lemon and squeeze the ends into a pitcher.
    - Add the raspberries, orange and elderflower cordial, and press with a wooden spoon until about half of the berries have burst.
    - Twist the mint sprigs, throw them in with the lemon slices and wait 10 minutes.
    - Add plenty of ice, pour in the soda water and haul the fruit up through it.
  servingTip: Pour it into beer mugs, fruit and all, with fried cheese or a plate of open sandwiches.
  info: The name just means "homemade lemonade," and nearly every Czech café chalks up its own flavors in summer. Raspberry and elderflower are two of the standards. It should be light enough to drink by the half liter.
  illustrationSpec:
    colors: ['#FDD3D6', '#F47C95']
    texture: clear
    ice: cubed
    garnishes: [mint]
    inclusions: [raspberry, lemon, orange]
    effects: [bubbles]

- id: limonata-a-cosce-aperte
  name: Limonata a Cosce Aperte
  aliases: [Neapolitan Lemonade]
  sourceId: traditional
  tags: [Sparkling, Sour, Regional, Summer]
  glass: Tumbler
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: sparkling mineral water, amount: 180, unit: ml, note: Ice cold }
    - { name: baking soda, amount: 0.25, unit: tsp }
  steps:
    - Combine the lemon juice and mineral water in a tumbler and carry it outdoors or to the sink.
    - Plant your feet wide apart and lean forward.
    - Stir in the baking soda with one quick turn, and start sipping as the foam pours over the rim.
  servingTip: Make it in the backyard on a hot afternoon, one glass at a time, in shoes that you do not mind splashing.
  info: Naples' water kiosks call this "open-legs lemonade" after the stance that saves your clothes. The baking soda cancels some of the acid, so no sugar is needed. Use no more per glass than listed, and do not drink it on a very full stomach or a low-sodium diet.
  illustrationSpec:
    colors: ['#F8F0A8', '#F0E070']
    texture: clear
    topping: foam
    effects: [bubbles]

- id: homemade-bitter-lemon
  name: Homemade Bitter Lemon
  sourceId: original
  tags: [Sparkling, Bitter, Citrus, Aperitif]
  glass: Highball
  servings: 4
  prepMinutes: 55
  ingredients:
    - { name: lemon, amount: 200, unit: g, note: 'Scrubbed, plus twists to garnish' }
    - { name: tonic water, amount: 600, unit: ml, note: Chilled }
    - { name: sugar, amount: 40, unit: g }
    - { name: water, amount: 240, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Juice the lemons and put the juice in the refrigerator. Chop half of the empty shells, pith included.
    - Simmer the chopped rind with the sugar and water for 10 minutes, until the pith looks translucent.
    - Strain, pressing hard, and chill for 40 minutes before adding the juice.
    - Share among glasses of ice, top with the tonic water and add the twists.
  servingTip: Serve it at the cocktail hour with anchovy toasts or salted nuts.
  info: For once the pith is wanted. Its marmalade bitterness arrives early, and the quinine in the tonic lingers afterward, which makes this a lemonade for adult tastes.
  illustrationSpec:
    colors: ['#F7FAE2', '#E7EFB0']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-twist]
    effects: [bubbles]

- id: masala-soda
  name: Masala Soda
  aliases: [Nimbu Masala Soda]
  sourceId: traditional
  tags: [Sparkling, Spiced, Savory, Regional, Limeade]
  glass: Tumbler
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: lemon-lime soda, amount: 240, unit: ml, note: Chilled }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: chaat masala, amount: 0.25, unit: tsp }
    - { name: ground cumin, amount: 0.25, unit: tsp }
    - { name: black salt, unit: to_taste }
    - { name: black pepper, unit: to_taste }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Toast the cumin in a small dry pan for 30 seconds, until it smells nutty.
    - In a roomy glass, make a slurry of the cumin, chaat masala, lime juice and a pinch each of black salt and pepper.
    - Add a handful of crushed ice and pour in the soda, which will rush up through the spices.
    - Add the mint and drink before the masala settles.
  servingTip: It belongs with street snacks such as aloo tikki or bhel puri.
  info: Delhi's carts make this from banta, a lemon soda whose bottle is sealed with a glass marble that the vendor pops with a thumb. Plain soda water gives the sharper, unsweetened version that is drunk after meals.
  illustrationSpec:
    colors: ['#F1E9BC', '#D6C07A']
    texture: speckled
    ice: crushed
    dusting: pepper
    garnishes: [mint]
    effects: [bubbles]

- id: sparkling-fennel-lemonade
  name: Sparkling Fennel Lemonade
  sourceId: original
  tags: [Sparkling, Herbal, Aperitif, Green]
  glass: Wine glass
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: fennel bulb, amount: 200, unit: g, note: 'Chopped, with its stalks and fronds' }
    - { name: lemon juice, amount: 120, unit: ml }
    - { name: soda water, amount: 600, unit: ml, note: Chilled }
    - { name: fennel seeds, amount: 2, unit: tsp, note: Crushed }
    - { name: sugar, amount: 90, unit: g }
    - { name: hot water, amount: 120, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the fennel seeds and sugar into the hot water and let it stand for 20 minutes, until cool.
    - Blend that syrup with the fennel bulb and lemon juice for 1 minute.
    - Wring the purée through a cloth to get a pale green juice.
    - Pour it over ice in wine glasses, add the soda water and tuck in the lemon slices.
  servingTip: Offer it before grilled sardines or spaghetti with clams.
  info: The seeds give sweetness and anise, and the raw bulb a crisp, celery-like freshness. It is a fine use for the stalks and fronds that are left after making a salad.
  illustrationSpec:
    colors: ['#F0F8D6', '#CFE7A0']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]
