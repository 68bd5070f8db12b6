- id: zobo
  name: Zobo
  aliases: [Sobolo]
  sourceId: traditional
  tags: [Regional, Spiced, Floral, Make ahead, Kid-friendly]
  glass: Can glass
  servings: 6
  prepMinutes: 190
  ingredients:
    - { name: dried hibiscus, amount: 60, unit: g }
    - { name: pineapple, amount: 600, unit: g, note: 'Scrubbed, with its skin' }
    - { name: ginger, amount: 60, unit: g, note: Smashed }
    - { name: cloves, amount: 1, unit: tsp }
    - { name: grains of Selim, amount: 2, unit: piece, note: Cracked pods, isOptional: true }
    - { name: sugar, amount: 140, unit: g }
    - { name: water, amount: 1900, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Wash the dust from the hibiscus under cold running water. Peel the pineapple and refrigerate the flesh.
    - Boil the hibiscus and pineapple skin in the water with the ginger, cloves and grains of Selim for 25 minutes.
    - Add the sugar and let the pot cool for 30 minutes.
    - Purée the pineapple flesh, stir it in, and pass everything through a fine sieve or cloth.
    - Bottle and chill for 2 hours, then serve on ice with a slice of orange.
  servingTip: Pass it around with meat pies, puff-puff and other small chops.
  info: Nigeria's hibiscus drink is darker and much spicier than Mexico's. Ghana calls it sobolo and adds the musky grains of Selim. The raw pineapple makes it ferment quickly, so keep it cold and drink it within three days.
  illustrationSpec:
    colors: ['#A81B42', '#5A0A26']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]

- id: rock-shandy
  name: Rock Shandy
  sourceId: traditional
  tags: [Soda, Citrus, Regional, Sparkling, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: orange soda, amount: 180, unit: ml, note: 'A kind made with juice, chilled' }
    - { name: lemon soda, amount: 180, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Upend the unopened sodas once, gently, to wake up the bits of fruit.
    - Half fill a pint glass with ice and wedge the orange slice among the cubes.
    - Take a bottle in each hand, pour the orange and lemon sodas together, and put the lemon slice on the rim.
  servingTip: A bag of cheese and onion potato chips, torn open flat on the table, is the customary side.
  info: In an Irish pub this means half Club Orange and half Club Lemon. Ask for one in southern Africa and you will get a different drink, made of lemonade, soda water and bitters.
  illustrationSpec:
    colors: ['#FFE27A', '#FDB02F']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    inclusions: [orange]
    effects: [bubbles]

- id: gnamakoudji
  name: Gnamakoudji
  aliases: [West African Ginger Juice, Jus de Gingembre]
  sourceId: traditional
  tags: [Regional, Spicy, Juice, Tropical, Make ahead]
  glass: Rocks
  servings: 6
  prepMinutes: 75
  ingredients:
    - { name: ginger, amount: 160, unit: g, note: Scrubbed and sliced across the grain }
    - { name: pineapple juice, amount: 300, unit: ml }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: mint, amount: 8, unit: g, note: Plus sprigs to garnish }
    - { name: sugar, amount: 110, unit: g }
    - { name: water, amount: 900, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Blend the ginger and mint with half of the water for 1 minute and squeeze the pulp out in a cloth.
    - Wet the pulp with the remaining water and squeeze it a second time.
    - Refrigerate the liquid for 60 minutes, then pour it off the chalky white starch that has settled.
    - Stir in the sugar, pineapple juice and lime juice, and serve over plenty of ice with a sprig of mint.
  servingTip: Pour short glasses to go with alloco, the fried plantain of Abidjan's street stalls.
  info: The name means "ginger water" in Dioula, and in Côte d'Ivoire it is expected to make your throat glow. The ginger is never cooked. If it is too strong, more pineapple juice tames it better than water does.
  illustrationSpec:
    colors: ['#F8EE9F', '#E7CF55']
    texture: cloudy
    ice: cubed
    garnishes: [mint]

- id: bouye
  name: Bouye
  aliases: [Baobab Juice, Jus de Bouye]
  sourceId: traditional
  tags: [Regional, Creamy, Fruity, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 85
  ingredients:
    - { name: baobab powder, amount: 65, unit: g }
    - { name: sweetened condensed milk, amount: 90, unit: ml }
    - { name: orange flower water, amount: 0.5, unit: tsp }
    - { name: sugar, amount: 35, unit: g }
    - { name: water, amount: 840, unit: ml, note: Lukewarm }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Mix the baobab powder with the sugar, which keeps it from lumping, and whisk in the water gradually.
    - Leave for 20 minutes to swell and thicken, then pour it through a sieve.
    - Refrigerate for 60 minutes.
    - Whisk in the condensed milk and orange flower water, pour over ice and grate nutmeg on top.
  servingTip: Serve it after thieboudienne or chicken yassa, or swirl it half and half with a hibiscus drink.
  info: Baobab fruit dries on the tree into a chalky pulp that tastes of pear and lemon sherbet. Its pectin gives this Senegalese drink the body of thin yogurt, even if you leave out the milk and add more sugar.
  illustrationSpec:
    colors: ['#FAEBD0', '#EBCB9C']
    texture: creamy
    ice: cubed
    dusting: nutmeg
    effects: [straw]

- id: horchata-de-chufa
  name: Horchata de Chufa
  aliases: [Orxata, Tiger Nut Milk]
  sourceId: traditional
  tags: [Regional, Nutty, Creamy, Plant-based, Summer]
  glass: Collins
  servings: 4
  prepMinutes: 600
  ingredients:
    - { name: tiger nuts, amount: 250, unit: g, note: Dried }
    - { name: sugar, amount: 90, unit: g }
    - { name: water, amount: 1000, unit: ml, note: 'Very cold, plus more for soaking' }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Wash the tiger nuts until the water runs clear, discard any that float, and soak the rest in the refrigerator for at least 9 hours.
    - Drain, then blend with half of the cold water for 3 minutes.
    - Wring the mash through a nut milk bag. Blend the pulp again with the remaining water and wring it once more.
    - Dissolve the sugar in the milk and put it in the freezer for 45 minutes, until crystals form around the edge.
    - Stir well, pour and dust with cinnamon if you like.
  servingTip: In Valencia it comes with fartons, long glazed buns made for dunking.
  info: Tiger nuts are small tubers rather than nuts, and a full day's soaking gets even more milk out of them. Nigeria's kunun aya is a close relative, flavored with dates and ginger. It sours fast, so finish it within two days.
  illustrationSpec:
    colors: ['#FAF3E4', '#E9DABF']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: kompot
  name: Kompot
  sourceId: traditional
  tags: [Regional, Fruity, Berry, Make ahead, Kid-friendly]
  glass: Pitcher
  servings: 8
  prepMinutes: 210
  ingredients:
    - { name: cherries, amount: 250, unit: g, note: 'Sour if possible, pitted' }
    - { name: strawberries, amount: 250, unit: g, note: Hulled }
    - { name: apple, amount: 300, unit: g, note: Cored and cut into wedges }
    - { name: sugar, amount: 130, unit: g }
    - { name: water, amount: 2000, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml, isOptional: true }
  steps:
    - Bring the water and sugar to a boil, add the apple and simmer for 6 minutes.
    - Add the cherries and strawberries and keep it at a bare tremble for 5 minutes, so that the fruit stays whole.
    - Cover and leave off the heat for 60 minutes, while the berries give up their color.
    - Add the lemon juice if the cherries were sweet, and chill for 2 hours in a pitcher, fruit and all.
  servingTip: Pour it with a Sunday dinner of pierogi or cutlets, letting a little fruit tumble into each glass.
  info: From Poland to the Balkans and Central Asia, this is what becomes of a garden glut. Plums, apricots, currants and gooseberries are all welcome, as long as something in the pot is sour.
  illustrationSpec:
    colors: ['#F2717A', '#C8213F']
    texture: clear
    inclusions: [strawberry, apple]

- id: mors
  name: Mors
  aliases: [Cranberry Mors]
  sourceId: traditional
  tags: [Regional, Berry, Sour, Winter, Kid-friendly]
  glass: Tumbler
  servings: 5
  prepMinutes: 115
  ingredients:
    - { name: cranberries, amount: 300, unit: g, note: 'Frozen and thawed, plus a few to garnish' }
    - { name: sugar, amount: 80, unit: g }
    - { name: honey, amount: 30, unit: ml }
    - { name: water, amount: 1200, unit: ml }
    - { name: mint, amount: 5, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Crush the cranberries and press them through a sieve. Cover the raw juice and keep it in the refrigerator.
    - Simmer the skins left in the sieve with the water and sugar for 7 minutes.
    - Strain, cool for 40 minutes and stir in the honey.
    - Add the raw juice and chill for 60 minutes. Garnish each glass with a few berries and mint.
  servingTip: Its sharpness is welcome with buttery pelmeni or cabbage pies.
  info: What separates Russian mors from kompot is that the juice itself is never boiled, so it tastes of fresh berries. Frozen cranberries collapse as they thaw and are far easier to press. Lingonberries are just as traditional.
  illustrationSpec:
    colors: ['#E8455F', '#B0112F']
    texture: cloudy
    garnishes: [cranberry, mint]

- id: uzvar
  name: Uzvar
  sourceId: traditional
  tags: [Regional, Fruity, Holiday, Winter, Make ahead]
  glass: Glass mug
  servings: 6
  prepMinutes: 305
  ingredients:
    - { name: dried pears, amount: 100, unit: g, note: Smoked if you can find them }
    - { name: dried apples, amount: 80, unit: g }
    - { name: prunes, amount: 80, unit: g }
    - { name: raisins, amount: 30, unit: g }
    - { name: honey, amount: 60, unit: ml }
    - { name: water, amount: 2000, unit: ml }
  steps:
    - Rinse all of the dried fruit. Start the pears and apples in the cold water and bring it slowly to a boil.
    - Add the prunes and raisins and simmer for just 10 minutes.
    - Cover the pot and let it stand for 90 minutes, then stir in the honey while it is still warm.
    - Refrigerate with the fruit for 3 hours, and ladle off the clear amber liquid with a piece or two in each mug.
  servingTip: Serve it cool with kutia at the Ukrainian Christmas Eve supper.
  info: Uzvar is steeped more than it is cooked, and it is better still on the second day. Village pears are dried over wood smoke, which gives the drink its characteristic campfire note.
  illustrationSpec:
    colors: ['#D6923F', '#9C501C']
    texture: clear
    inclusions: [apple]

- id: soumada
  name: Soumada
  sourceId: traditional
  tags: [Regional, Nutty, Sweet, Plant-based, Make ahead]
  glass: Rocks
  servings: 8
  prepMinutes: 145
  ingredients:
    - { name: almonds, amount: 150, unit: g, note: Blanched }
    - { name: sugar, amount: 180, unit: g }
    - { name: almond extract, amount: 0.25, unit: tsp, note: Alcohol-free }
    - { name: water, amount: 360, unit: ml, note: 'Warm, for the cordial' }
    - { name: water, amount: 1300, unit: ml, note: 'Cold, to serve' }
    - { name: ice, unit: to_taste }
    - { name: cinnamon stick, amount: 8, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the almonds with the warm water for 2 minutes and let the slurry rest for 60 minutes.
    - Squeeze it through a cloth into a pan, getting out every drop of milk.
    - Add the sugar and simmer on low for 10 minutes, stirring, since it boils over as readily as dairy.
    - Cool for 60 minutes and add the almond extract.
    - Mix one part cordial with three or four of cold water over ice, and stir with a cinnamon stick.
  servingTip: In winter, dilute it with hot water instead and dip a rusk in it.
  info: Because it is white, soumada is poured at engagements and weddings on Crete, Nisyros and other Greek islands. Old recipes include a few bitter almonds, which are toxic raw; extract gives the same scent safely.
  illustrationSpec:
    colors: ['#FFFDF7', '#F2EADB']
    texture: creamy
    ice: cubed
    garnishes: [cinnamon-stick]
