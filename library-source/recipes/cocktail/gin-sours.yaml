- id: aviation
  name: Aviation
  sourceId: iba
  tags: [Sour, Classic, Floral]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: maraschino liqueur, amount: 15, unit: ml }
    - { name: crème de violette, amount: 1, unit: tsp }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the gin, maraschino liqueur and lemon juice into a shaker.
    - Measure the crème de violette away from the shaker, so that a spill cannot land in the drink, then tip it in.
    - Shake with ice for 12 seconds and fine-strain into a chilled coupe. It should be a hazy lavender.
    - Let the cherry sink to the bottom of the glass.
  servingTip: Pour it in daylight or near a window, since the pale sky color turns gray under a warm lamp.
  info: Hugo Ensslin printed this dry, flowery sour in New York in 1916. The Savoy Cocktail Book later left out the violette, and for decades the drink was made without the tint that explains its name.
  illustrationSpec:
    colors: ['#DCD6F2', '#B3A7E0']
    texture: cloudy
    garnishes: [cherry]

- id: bees-knees
  name: Bee's Knees
  sourceId: iba
  tags: [Sour, Classic, Citrus]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 52.5, unit: ml }
    - { name: honey syrup, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: orange juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the honey syrup with the lemon juice and orange juice in a shaker until none clings to the bottom.
    - Add the gin and plenty of ice, and shake for 12 seconds. The honey raises a thin, fine froth.
    - Strain into a chilled coupe and curl the lemon twist over the edge.
  servingTip: Put out soft goat cheese and crackers, which suit both the honey and the juniper.
  info: The name is 1920s slang for the very best. This version is on the tart side and rounded with orange; if you leave the orange out, as many bars do, double the honey syrup.
  illustrationSpec:
    colors: ['#FCEBA8', '#F5CD5B']
    texture: cloudy
    garnishes: [lemon-twist]

- id: bramble
  name: Bramble
  sourceId: iba
  tags: [Sour, Modern classic, Berry, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 50, unit: ml }
    - { name: crème de mûre, amount: 15, unit: ml }
    - { name: lemon juice, amount: 25, unit: ml }
    - { name: simple syrup, amount: 12.5, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: blackberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Shake the gin, lemon juice and simple syrup with a small scoop of crushed ice for 5 seconds.
    - Strain into a rocks glass packed with fresh crushed ice, and heap on more to make a dome.
    - Trickle the crème de mûre over the dome in a slow circle and let it bleed downward on its own.
    - Nestle the blackberries and the lemon slice on top.
  servingTip: Hand it over unmixed with a short straw, while the purple streaks are still moving.
  info: Dick Bradsell created it in 1980s London, thinking of the blackberries he picked as a child on the Isle of Wight. Crème de cassis can stand in for the mûre and makes a darker, sharper drink.
  illustrationSpec:
    colors: ['#F7E6E4', '#C9548A', '#6E1B4D']
    texture: cloudy
    ice: crushed
    garnishes: [blackberry, lemon-wheel]
    effects: [straw]

- id: casino
  name: Casino
  sourceId: iba
  tags: [Sour, Classic, Spirit-forward, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Old Tom gin, amount: 40, unit: ml }
    - { name: maraschino liqueur, amount: 10, unit: ml }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Dash the orange bitters into a shaker and follow with the Old Tom gin, maraschino liqueur and lemon juice.
    - Shake with ice for only 10 seconds, because a drink this short thins out quickly.
    - Fine-strain into a cold Nick and Nora glass, pinch the lemon twist over it and add the cherry.
  servingTip: Use your smallest stemmed glass and serve it before dinner, as it is only a few sips long.
  info: With so little lemon, the Casino sits halfway between a sour and a Martini. Old Tom supplies some of the sweetness, so add a few drops of simple syrup if your gin is London dry.
  illustrationSpec:
    colors: ['#FBF7E0', '#F1E6B4']
    texture: cloudy
    garnishes: [cherry, lemon-twist]

- id: clover-club
  name: Clover Club
  sourceId: iba
  tags: [Sour, Classic, Berry]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: raspberry syrup, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: egg white, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: raspberries, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Loosen the egg white with a fork, which makes a small amount easy to measure.
    - Seal it in a shaker with the gin, raspberry syrup and lemon juice, and shake for 15 seconds to start the froth.
    - Add ice and shake hard for 12 seconds more.
    - Fine-strain into a chilled coupe and lay the raspberries across it on a pick.
  servingTip: Give the pink froth a moment to rise and even out before you carry the glass anywhere.
  info: Named for a Philadelphia dining club that met before Prohibition, it is drier than its color suggests. Use more egg white for a deeper cap, and since it stays raw, choose pasteurized or swap in aquafaba if that is a concern.
  illustrationSpec:
    colors: ['#F6A3B5', '#E4587C']
    texture: cloudy
    topping: foam
    toppingColor: '#FDE9EE'
    garnishes: [raspberry]

- id: corpse-reviver-no-2
  name: Corpse Reviver No. 2
  aliases: ['Corpse Reviver #2']
  sourceId: iba
  tags: [Sour, Classic, Citrus, Brunch]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: Cointreau, amount: 30, unit: ml }
    - { name: Lillet Blanc, amount: 30, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: absinthe, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Roll the absinthe around a chilled coupe until it films the bowl.
    - Shake the gin, Cointreau, Lillet Blanc and lemon juice with ice for 15 seconds.
    - Fine-strain into the scented glass and finish with the orange twist.
  servingTip: One is plenty at a late brunch, where it cuts through eggs Benedict or smoked salmon.
  info: The Savoy Cocktail Book of 1930 made this the best known of the old morning-after drinks. It tastes light and lemony, with anise only at the finish, but only one of its four equal parts is juice.
  illustrationSpec:
    colors: ['#FCF6CF', '#F2E394']
    texture: cloudy
    garnishes: [orange-twist]

- id: last-word
  name: Last Word
  sourceId: iba
  tags: [Sour, Classic, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 22.5, unit: ml }
    - { name: green Chartreuse, amount: 22.5, unit: ml }
    - { name: maraschino liqueur, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the gin, Chartreuse, maraschino liqueur and lime juice into a shaker, filling the jigger to the same line each time.
    - Pack with ice and shake for a full 15 seconds, since the strong liqueurs need the water.
    - Fine-strain into a chilled Nick and Nora glass and add the cherry on a pick.
  servingTip: Save it for the last round, because subtler drinks taste flat after the Chartreuse.
  info: Sharp, sweet and intensely herbal, it was poured at the Detroit Athletic Club before Prohibition and revived by Murray Stenson in Seattle in the 2000s. A high-proof gin keeps the juniper from getting lost.
  illustrationSpec:
    colors: ['#E6F1BC', '#BFD97E']
    texture: cloudy
    garnishes: [cherry]

- id: monkey-gland
  name: Monkey Gland
  sourceId: iba
  tags: [Classic, Fruity, Herbal]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: orange juice, amount: 45, unit: ml, note: Freshly squeezed }
    - { name: absinthe, amount: 1, unit: tbsp }
    - { name: grenadine, amount: 1, unit: tbsp }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pass the orange juice through a small sieve into a shaker to hold back the pulp.
    - Add the gin, absinthe, grenadine and ice, then shake for 15 seconds, until the color is an even coral.
    - Strain into a cold martini glass and hang the orange twist on the rim.
  servingTip: Offer it to someone who loves black licorice, with a few slices of fennel salami.
  info: This 1920s Paris drink is named after the surgeon Serge Voronoff's notorious gland grafts. The absinthe leads at this measure, so cut it to a few dashes if you want orange and gin in front.
  illustrationSpec:
    colors: ['#FBA56E', '#EE6A4A']
    texture: cloudy
    garnishes: [orange-twist]

- id: paradise
  name: Paradise
  sourceId: iba
  tags: [Classic, Fruity, Sweet]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: apricot liqueur, amount: 20, unit: ml }
    - { name: orange juice, amount: 15, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Combine the gin, apricot liqueur and orange juice in a shaker half full of ice.
    - Shake briskly for 10 seconds. The colder it gets, the less the apricot tastes like candy.
    - Strain into a small frosted glass and squeeze the orange twist over the surface.
  servingTip: Salted almonds echo the faint kernel flavor of the liqueur and offset its sweetness.
  info: Orange is the only source of acid in this soft, golden drink, so pick a tart one. If yours is very sweet, a dash of lemon juice, as in the Savoy's recipe, brings it into focus.
  illustrationSpec:
    colors: ['#FDD487', '#F7AE4B']
    texture: cloudy
    garnishes: [orange-twist]

- id: southside
  name: Southside
  aliases: [South Side]
  sourceId: iba
  tags: [Sour, Classic, Herbal, Refreshing]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: London dry gin, amount: 60, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: mint, amount: 6, unit: piece, note: 'Leaves, plus a sprig to garnish' }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: egg white, amount: 3, unit: dash, note: For a softer texture, isOptional: true }
  steps:
    - Drop the mint leaves into a shaker with the gin, lemon juice, simple syrup and the egg white, if using.
    - Fill with ice and shake hard for 15 seconds. The cubes bruise the leaves enough that you need no muddler.
    - Strain through a fine sieve into a chilled coupe, so that no green flecks get through.
    - Clap the mint sprig between your palms and rest it at the edge.
  servingTip: Serve it on a warm evening with crab cakes or cold shrimp.
  info: A summer fixture at Long Island's country clubs, it is an easy first gin drink for anyone who likes a Mojito. The optional egg white is raw, so use pasteurized or skip it if you prefer.
  illustrationSpec:
    colors: ['#F1F6D4', '#D5E6A3']
    texture: cloudy
    garnishes: [mint]

- id: white-lady
  name: White Lady
  sourceId: iba
  tags: [Sour, Classic, Citrus]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 40, unit: ml }
    - { name: triple sec, amount: 30, unit: ml }
    - { name: lemon juice, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Leave a coupe in the freezer while you measure the gin, triple sec and lemon juice into a shaker.
    - Shake with ice for 12 seconds, hard enough to turn the drink opaque with tiny bubbles.
    - Fine-strain into the coupe at once, while it is still white, and add the lemon twist.
  servingTip: Its clean citrus edge makes it a good partner for oysters or other cold shellfish.
  info: Both Harry MacElhone in Paris and Harry Craddock in London are credited with this gin cousin of the Sidecar. The liqueur is a third of the drink, so a dry, full-strength one such as Cointreau is worth using.
  illustrationSpec:
    colors: ['#FDFCF0', '#F1EECB']
    texture: cloudy
    garnishes: [lemon-twist]

- id: gimlet
  name: Gimlet
  aliases: [Gin Gimlet]
  sourceId: traditional
  tags: [Sour, Classic, Citrus]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: lime cordial, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Mix the gin, lime cordial and lime juice in a shaker and taste a drop. Cordials vary, and it should be just on the sharp side of sweet.
    - Add ice and shake for 10 seconds.
    - Strain into a chilled coupe and float the lime wheel, cut as thin as you can.
  servingTip: On a hot day, pour it over ice in a rocks glass, where it stays cold through a longer conversation.
  info: Cordial gives a Gimlet the candied, slightly bitter peel flavor that sets it apart from a plain gin sour. Without any, use equal parts fresh lime juice and simple syrup for a brighter, lighter drink.
  illustrationSpec:
    colors: ['#EFF6D0', '#D0E597']
    texture: cloudy
    garnishes: [lime-wheel]

- id: pegu-club
  name: Pegu Club
  sourceId: traditional
  tags: [Sour, Classic, Citrus, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: orange curaçao, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Start with the Angostura bitters and orange bitters in an empty shaker, where a heavy dash is easy to undo.
    - Add the gin, curaçao, lime juice and ice, and shake for 15 seconds.
    - Fine-strain into a chilled coupe and wring the lime twist over the top.
  servingTip: Pair it with samosas or other fried snacks, which its dryness cuts through.
  info: This was the house cocktail of a British colonial club in Rangoon, now Yangon. Lime, orange and bitters add up to something very like grapefruit, and there is no syrup to soften it.
  illustrationSpec:
    colors: ['#FADFAE', '#F0B673']
    texture: cloudy
    garnishes: [lime-twist]

- id: army-and-navy
  name: Army and Navy
  sourceId: traditional
  tags: [Sour, Classic, Nutty]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: orgeat, amount: 15, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Turn the orgeat bottle over a few times, as the almond solids separate on standing.
    - Shake the orgeat, gin, lemon juice and bitters with ice for 12 seconds, until milky.
    - Strain into a cold coupe and express the grapefruit twist over it before dropping it in.
  servingTip: Set out buttery green olives, whose salt brings the almond forward.
  info: Orgeat in place of sugar gives this gin sour a silky body and a hint of marzipan without any egg. It is made from almonds, so mention it to guests with a nut allergy.
  illustrationSpec:
    colors: ['#FBF2DE', '#EFDDB6']
    texture: cloudy
    garnishes: [grapefruit-twist]

- id: breakfast-martini
  name: Breakfast Martini
  sourceId: traditional
  tags: [Sour, Modern classic, Citrus, Brunch]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 50, unit: ml }
    - { name: orange marmalade, amount: 2, unit: tsp }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Work the marmalade into the gin with a spoon in the bottom of a shaker, until only the shreds of peel remain solid.
    - Add the triple sec, lemon juice and ice, and shake vigorously for 15 seconds.
    - Fine-strain into a chilled martini glass, tapping the sieve if it clogs, and garnish with the orange twist.
  servingTip: A triangle of hot buttered toast on the side is both the joke and a good match.
  info: Salvatore Calabrese devised it at London's Lanesborough hotel in the 1990s. Use a bitter Seville orange marmalade, since the sweet, jellied kind adds little but sugar.
  illustrationSpec:
    colors: ['#FDE3A0', '#F6B94F']
    texture: cloudy
    garnishes: [orange-twist]

- id: jasmine
  name: Jasmine
  aliases: [Jasmine Cocktail]
  sourceId: traditional
  tags: [Sour, Modern classic, Bitter, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: Campari, amount: 7.5, unit: ml }
    - { name: Cointreau, amount: 7.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: simple syrup, amount: 1, unit: tsp, note: To soften, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the gin, Campari, Cointreau and lemon juice in a shaker.
    - Taste from a spoon. It is meant to be tart, but add the simple syrup if it makes you wince.
    - Shake with ice for 12 seconds, fine-strain into a chilled coupe and add the lemon twist.
  servingTip: Try it on a friend who finds a Negroni too bitter, with prosciutto and melon.
  info: There are no flowers in it; Paul Harrington named it after a friend while tending bar in Emeryville, California. It looks and tastes remarkably like pink grapefruit juice.
  illustrationSpec:
    colors: ['#FBC0B0', '#F28A80']
    texture: cloudy
    garnishes: [lemon-twist]

- id: twentieth-century
  name: Twentieth Century
  aliases: [20th Century]
  sourceId: traditional
  tags: [Sour, Classic, Chocolate]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: Lillet Blanc, amount: 22.5, unit: ml }
    - { name: white crème de cacao, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Add the gin, Lillet Blanc and lemon juice to a shaker, then the crème de cacao, measured level rather than generous.
    - Shake with ice for 12 seconds, until frost spreads over the metal.
    - Fine-strain into a chilled Nick and Nora glass and trim it with a long, narrow lemon twist.
  servingTip: Serve it without naming the ingredients and see who notices the chocolate.
  info: Published in London in 1937, it is named for the express train between New York and Chicago. Lemon comes first and cocoa appears only in the aftertaste. Dark crème de cacao tastes similar but turns the drink brown.
  illustrationSpec:
    colors: ['#FCF7D9', '#F3E7A6']
    texture: cloudy
    garnishes: [lemon-twist]

- id: pink-lady
  name: Pink Lady
  sourceId: traditional
  tags: [Sour, Classic, Fruity]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: applejack, amount: 15, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: egg white, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the egg white in the shaker first and check it for shell, then add the gin, applejack, grenadine and lemon juice.
    - Shake for 15 seconds with a firm grip on the lid, which can pop as the foam expands.
    - Add ice and shake for another 15 seconds, until the rattle sounds muffled.
    - Strain into a chilled martini glass and balance the cherry over the foam on a pick.
  servingTip: It suits an afternoon party with tea sandwiches, though it is as strong as any other sour.
  info: Applejack gives this Prohibition-era favorite a dry orchard note, and real pomegranate grenadine keeps it from tasting of candy. The egg white is raw, so buy pasteurized for anyone who needs to be careful.
  illustrationSpec:
    colors: ['#F9BCC6', '#EE8299']
    texture: creamy
    topping: foam
    toppingColor: '#FFF1F3'
    garnishes: [cherry]

- id: bronx
  name: Bronx
  sourceId: traditional
  tags: [Classic, Citrus, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: orange juice, amount: 30, unit: ml, note: Freshly squeezed }
    - { name: sweet vermouth, amount: 15, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange bitters, amount: 1, unit: dash, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Cut the orange twist before you squeeze the fruit, while the skin is still firm.
    - Shake the gin, orange juice, sweet vermouth, dry vermouth and bitters with ice for 12 seconds.
    - Fine-strain into a cold martini glass and snap the twist over the drink.
  servingTip: Pour it before a weekend lunch, when a Martini would be too much and a Mimosa too little.
  info: Before Prohibition the Bronx was nearly as famous as the Manhattan. It depends on juice squeezed at the last minute, as carton juice leaves it flat and sweet.
  illustrationSpec:
    colors: ['#FBC877', '#EE9A3C']
    texture: cloudy
    garnishes: [orange-twist]

- id: water-lily
  name: Water Lily
  sourceId: traditional
  tags: [Sour, Modern classic, Floral]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 22.5, unit: ml }
    - { name: crème de violette, amount: 22.5, unit: ml }
    - { name: triple sec, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Sieve the lemon juice into a shaker, since any pulp shows against the purple.
    - Add the gin, crème de violette, triple sec and ice, and shake for 12 seconds.
    - Strain into a chilled coupe, then roll the orange twist into a tight coil and perch it on the rim.
  servingTip: Bring it out at a spring lunch with lemon shortbread.
  info: Richard Boccato's equal-parts sour from New York puts violet in the lead, where an Aviation only hints at it. Keep to a clear triple sec, because an amber curaçao muddies the color.
  illustrationSpec:
    colors: ['#CDB4E6', '#9670C8']
    texture: cloudy
    garnishes: [orange-twist]

- id: earl-grey-marteani
  name: Earl Grey MarTEAni
  aliases: [Earl Grey Martini]
  sourceId: traditional
  tags: [Sour, Modern classic, Floral, Citrus]
  glass: Martini
  servings: 1
  prepMinutes: 35
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: Earl Grey tea, amount: 1, unit: tsp, note: Loose leaves }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: egg white, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: sugar, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Steep the Earl Grey tea in the gin at room temperature for 30 minutes, until deep amber. Strain without pressing the leaves.
    - Moisten half the rim of a chilled martini glass with a little of the lemon juice and dip it in sugar.
    - Shake the infused gin, the remaining lemon juice, the simple syrup and the egg white for 15 seconds, until foamy.
    - Add ice, shake for 12 seconds more and strain into the glass.
    - Lay the lemon twist on the foam.
  servingTip: Serve it at teatime with scones, turning the sugared side of the rim toward the drinker.
  info: New York bartender Audrey Saunders modeled this sour on tea served with lemon and sugar. The egg white softens the tannin much as milk does in a cup of tea. It is not cooked, so use pasteurized if you avoid raw egg.
  illustrationSpec:
    colors: ['#EBCB98', '#CF9A55']
    texture: cloudy
    topping: foam
    toppingColor: '#FCF4E4'
    rim: sugar
    garnishes: [lemon-twist]

- id: enzoni
  name: Enzoni
  sourceId: traditional
  tags: [Sour, Modern classic, Bitter, Fruity]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: Campari, amount: 30, unit: ml }
    - { name: green grapes, amount: 30, unit: g, note: 'Seedless, plus more to garnish' }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Halve the grapes so that they cannot skid, then crush them with the simple syrup in a shaker until only skins are left.
    - Add the gin, Campari, lemon juice and ice, and shake for 12 seconds.
    - Fine-strain over fresh ice in a rocks glass, nudging the pulp with a spoon to get all the liquid.
    - Thread a few whole grapes on a pick and rest it on the glass.
  servingTip: Put the rest of the bunch on a board with aged pecorino and serve them together.
  info: Vincenzo Errico crossed a Negroni with a gin sour and let fresh grapes do the work of the vermouth. Five or six are enough for a glass, and their skins add a light, winelike grip.
  illustrationSpec:
    colors: ['#F7866C', '#E2433A']
    texture: cloudy
    ice: cubed
    garnishes: [green-grape]
