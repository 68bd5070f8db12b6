- id: mojito
  name: Mojito
  sourceId: iba
  tags: [Classic, Highball, Herbal, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: lime juice, amount: 20, unit: ml }
    - { name: mint, amount: 6, unit: piece, note: 'Sprigs, plus more to garnish' }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the sugar, lime juice and a splash of the soda water in a highball glass until you no longer feel grit under the spoon.
    - Add the mint and press it lightly with a muddler, stopping as soon as you can smell it. The leaves should stay whole.
    - Fill the glass with ice, pour in the rum and top with the rest of the soda water.
    - Draw a spoon up from the bottom to lift the mint through the ice, then garnish with a fresh sprig and the lime slice.
  servingTip: Stand the straw right beside the mint sprig, so that you smell it with every sip.
  info: Cuba's best-known highball is tart, cool and only lightly sweet. The usual mistake is grinding the mint, which turns it bitter and clogs the straw.
  illustrationSpec:
    colors: ['#EEF5DC', '#D7E8B0']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lime-wheel]
    inclusions: [mint]
    effects: [bubbles, straw]

- id: mint-julep
  name: Mint Julep
  sourceId: iba
  tags: [Classic, Herbal, Spirit-forward, Summer]
  glass: Julep cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, plus more to garnish' }
    - { name: powdered sugar, amount: 1, unit: tsp }
    - { name: water, amount: 2, unit: tsp }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Dissolve the powdered sugar in the water in a julep cup. Strip in the mint leaves and rub them gently up the sides with a muddler.
    - Add the bourbon and half fill the cup with crushed ice.
    - Churn for 20 seconds, holding the cup by its rim, until frost forms on the metal.
    - Mound more crushed ice on top and push in a thick bunch of mint.
  servingTip: Trim the straw short, so that your nose is in the leaves, and pass country ham biscuits.
  info: The drink of the Kentucky Derby is nearly straight bourbon at first and eases as the ice melts. A higher-proof bottle keeps its flavor to the end, and a metal cup frosts in a way glass cannot.
  illustrationSpec:
    colors: ['#EBBC6A', '#C9842F']
    texture: clear
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: whiskey-smash
  name: Whiskey Smash
  sourceId: traditional
  tags: [Herbal, Sour, Citrus, Classic, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: lemon, amount: 45, unit: g, note: Cut into wedges }
    - { name: mint, amount: 8, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Lean on the lemon wedges with a muddler in a shaker, hard enough to get oil from the peel as well as juice.
    - Add the mint leaves and simple syrup and give them only a light press.
    - Pour in the bourbon and shake with a scoop of crushed ice for 8 seconds.
    - Fine-strain into a rocks glass of fresh crushed ice and top with the mint sprig.
  servingTip: It is a good porch drink for people who think whiskey is only for winter.
  info: The nineteenth-century smash was a small, quick julep. Dale DeGroff popularized this form with muddled lemon, whose peel makes it more fragrant than a sour made from juice alone.
  illustrationSpec:
    colors: ['#F7E09A', '#E3B551']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: gin-basil-smash
  name: Gin Basil Smash
  sourceId: traditional
  tags: [Herbal, Modern classic, Sour, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: basil, amount: 8, unit: g, note: 'With tender stems, plus a sprig to garnish' }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Mash the basil with the lemon juice and simple syrup in a shaker for 20 seconds. Unlike mint, it should be thoroughly wrecked.
    - Add the gin and ice and shake hard for 15 seconds, until the liquid is vivid green.
    - Pass it through a fine sieve into a rocks glass full of ice and stand the basil sprig in it.
  servingTip: Drink it promptly, before the color dulls, with tomatoes and mozzarella.
  info: Jörg Meyer created it at Le Lion in Hamburg in 2008 and first called it Gin Pesto. If yours comes out pale, the answer is always more basil.
  illustrationSpec:
    colors: ['#BFE27A', '#6FB544']
    texture: cloudy
    ice: cubed
    garnishes: [basil]

- id: strawberry-mojito
  name: Strawberry Mojito
  sourceId: traditional
  tags: [Highball, Berry, Herbal, Summer]
  glass: Collins
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: white rum, amount: 60, unit: ml }
    - { name: strawberries, amount: 60, unit: g, note: 'Chopped, plus a whole berry to garnish' }
    - { name: mint, amount: 10, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Toss the chopped strawberries with the sugar and lime juice in a Collins glass and leave them for 5 minutes to turn syrupy.
    - Muddle the fruit to a pulp, and only then add the mint leaves and tap them a few times.
    - Add the rum and enough crushed ice to nearly fill the glass, and churn until it is red throughout.
    - Top with the soda water, the mint sprig and the whole strawberry.
  servingTip: Use a wide straw that lets the bits of fruit through.
  info: Letting the berries sit in sugar draws out more flavor and color than muddling alone. This is a good use for soft, very ripe fruit, and thawed frozen berries work well out of season.
  illustrationSpec:
    colors: ['#FAB0B0', '#E8475A']
    texture: cloudy
    ice: crushed
    garnishes: [mint, strawberry]
    inclusions: [strawberry, mint]
    effects: [bubbles, straw]

- id: sherry-cobbler
  name: Sherry Cobbler
  sourceId: traditional
  tags: [Low alcohol, Classic, Fruity, Nutty, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: amontillado sherry, amount: 105, unit: ml }
    - { name: orange, amount: 2, unit: slice, note: Plus more to garnish }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: raspberries, amount: 3, unit: piece, note: To garnish, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Bruise the orange slices with the simple syrup in a shaker.
    - Add the sherry and a little crushed ice and shake for 8 seconds.
    - Strain into a highball glass heaped with more crushed ice.
    - Arrange the raspberries, mint and a fresh orange slice on top as lavishly as you like.
  servingTip: Make it for a long, hot afternoon when a stronger drink would put you to sleep.
  info: A craze in nineteenth-century America, the cobbler helped make both ice and the drinking straw popular. Amontillado gives it a dry hazelnut flavor; with a sweet cream sherry, leave out the syrup.
  illustrationSpec:
    colors: ['#EDB769', '#C97C30']
    texture: cloudy
    ice: crushed
    garnishes: [orange-wheel, raspberry, mint]
    effects: [straw]

- id: queens-park-swizzle
  name: Queen's Park Swizzle
  sourceId: traditional
  tags: [Herbal, Classic, Tiki, Spiced]
  glass: Collins
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Demerara rum, amount: 60, unit: ml }
    - { name: mint, amount: 10, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: Angostura bitters, amount: 5, unit: dash }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: demerara syrup, amount: 15, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Press the mint leaves into the demerara syrup at the bottom of a Collins glass, then add the lime juice and rum.
    - Fill with crushed ice and sink a bar spoon to just above the leaves.
    - Spin the spoon between your palms for 15 seconds, until the glass frosts, keeping the green layer in place.
    - Pack on more crushed ice, dash the bitters over it to form a red cap and add the mint sprig.
  servingTip: Serve it with its three stripes intact and a napkin around the glass, which gets painfully cold.
  info: It takes its name from a grand hotel in Port of Spain, Trinidad, the island where Angostura is made. Dark rum and bitters make it deeper and spicier than the Mojito it resembles.
  illustrationSpec:
    colors: ['#A5301F', '#E0A552', '#D9B45E', '#8FB452']
    texture: cloudy
    ice: crushed
    garnishes: [mint]
    inclusions: [mint]
    effects: [straw]

- id: chartreuse-swizzle
  name: Chartreuse Swizzle
  sourceId: traditional
  tags: [Herbal, Modern classic, Tiki, Tropical]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: green Chartreuse, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 30, unit: ml }
    - { name: falernum, amount: 15, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
    - { name: nutmeg, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Pour the Chartreuse, pineapple juice, falernum and lime juice into a Collins glass and fill it loosely with crushed ice.
    - Twirl a swizzle stick or long spoon up and down through it for 20 seconds. The strong liqueur will melt the ice quickly.
    - Refill with crushed ice, add the mint and grate a little nutmeg over everything.
  servingTip: It has enough flavor to drink alongside a Thai green curry.
  info: San Francisco bartender Marcovaldo Dionysos used a monastery liqueur where rum would normally go. Chartreuse is 55 percent alcohol, so no other spirit is needed, and pineapple makes its herbs taste lush instead of medicinal.
  illustrationSpec:
    colors: ['#E9F2A2', '#B9D553']
    texture: cloudy
    ice: crushed
    dusting: nutmeg
    garnishes: [mint]
    effects: [straw]

- id: eastside
  name: Eastside
  sourceId: traditional
  tags: [Herbal, Sour, Modern classic, Refreshing]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: cucumber, amount: 3, unit: slice, note: 'Thick, plus a thin slice to garnish' }
    - { name: mint, amount: 8, unit: piece, note: Leaves }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Crush the thick cucumber slices in a shaker with their skin on, since that is where the color is.
    - Add the mint, gin, lime juice, simple syrup and ice, and shake for 12 seconds.
    - Fine-strain into a chilled coupe to remove the seeds, and garnish with the thin cucumber slice.
  servingTip: It cools things down beside spicy tuna rolls or harissa-rubbed lamb.
  info: Cucumber turns a Southside into this greener, softer drink from the New York bars of the 2000s. For a tall version, strain it over ice and add soda water.
  illustrationSpec:
    colors: ['#DDF1C0', '#A9D888']
    texture: cloudy
    garnishes: [cucumber]

- id: prescription-julep
  name: Prescription Julep
  sourceId: traditional
  tags: [Herbal, Spirit-forward, Classic]
  glass: Julep cup
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: cognac, amount: 45, unit: ml }
    - { name: rye whiskey, amount: 15, unit: ml }
    - { name: mint, amount: 8, unit: piece, note: 'Leaves, plus sprigs to garnish' }
    - { name: simple syrup, amount: 2, unit: tsp }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Lightly bruise the mint leaves with the simple syrup in a julep cup.
    - Cover with the cognac and rye and let them infuse for 3 minutes.
    - Add crushed ice in stages, stirring after each, until it stands above the rim and the cup is white with frost.
    - Make a hole with a straw and set the mint sprigs into it.
  servingTip: Ripe peaches, sliced and cold, bring out the fruit in the brandy.
  info: The recipe ran in Harper's Monthly in 1857 as a joke, written in a doctor's Latin. Brandy was then the usual julep spirit, and a little rye adds spice to its softness.
  illustrationSpec:
    colors: ['#E2A658', '#B86C26']
    texture: clear
    ice: crushed
    garnishes: [mint]
    effects: [straw]

- id: absinthe-frappe
  name: Absinthe Frappé
  sourceId: traditional
  tags: [Herbal, Classic, Refreshing, Aperitif]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: absinthe, amount: 37.5, unit: ml }
    - { name: mint, amount: 6, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: soda water, amount: 45, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Shake the absinthe, simple syrup and mint leaves with crushed ice for 15 seconds, until the spirit turns milky.
    - Strain into a rocks glass filled with fresh crushed ice.
    - Add the soda water, work it in with a spoon and finish with the mint sprig.
  servingTip: Go slowly and let the ice melt into it, over a plate of baked oysters.
  info: The Old Absinthe House in New Orleans was known for this frosty anise drink in the late 1800s. Absinthe is far stronger than whiskey, so resist rounding the measure up.
  illustrationSpec:
    colors: ['#EDF6D8', '#C8E3A8']
    texture: creamy
    ice: crushed
    garnishes: [mint]
    effects: [straw]
